import { addVehicles } from '../save';

export const importerAt = ({ id, timeZone }) => ({
  dealershipId: id,
  timeZone,
  userId: null,
  imported: true,
});

export const stockLot = (db, dealership, cars) =>
  db
    .transaction()
    .execute(trx => addVehicles(trx, importerAt(dealership), cars));

/** Follows a list to its end, calling `betweenPages` before each later page. */
export async function listAll(member, query, betweenPages = async () => {}) {
  const items = [];
  let cursor = '';
  for (;;) {
    const { status, body } = await member.get(
      `/vehicles?${new URLSearchParams({ ...query, cursor })}`,
    );
    expect({ status, body }).toMatchObject({ status: 200 });
    items.push(...body.items);
    if (!body.nextCursor) {
      return items;
    }
    cursor = body.nextCursor;
    await betweenPages(items);
  }
}

/** Runs `write` in a transaction that stays open until the returned function is called. */
export async function holdOpen(db, write) {
  const trx = await db.startTransaction().execute();
  await write(trx);
  return () => trx.commit().execute();
}

export const idsOf = cars => cars.map(car => car.id);
