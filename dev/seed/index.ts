import { addUser } from '../../server/auth/users';
import type { Context } from '../../server/context';
import { addDealership } from '../../server/dealerships/queries';
import { grantMembership } from '../../server/staff/memberships';
import { seedLeads } from './leads';
import { DEALERSHIPS, LOGINS, PASSWORD, type LotName } from './logins';
import { photograph, seedStock } from './stock';

const LOTS: { name: LotName; cars: number; firstModel: number }[] = [
  { name: 'harbor', cars: 42, firstModel: 0 },
  { name: 'summit', cars: 18, firstModel: 45 },
  { name: 'empty', cars: 0, firstModel: 0 },
];

export async function seed(context: Context) {
  const { db } = context;
  const people = await Promise.all(
    LOGINS.map(async login => ({
      ...login,
      user: await addUser(db, { ...login, password: PASSWORD }),
    })),
  );

  for (const { name, cars, firstModel } of LOTS) {
    const { id: dealershipId, timeZone } = await addDealership(
      db,
      DEALERSHIPS[name],
    );
    const staff: string[] = [];
    for (const { user, roles } of people) {
      if (roles[name]) {
        await grantMembership(
          db,
          { dealershipId, userId: null },
          user,
          roles[name],
        );
        staff.push(user.id);
      }
    }
    const stock = await db.transaction().execute(async trx => {
      const author = {
        dealershipId,
        timeZone,
        userId: staff[0] ?? null,
        imported: false,
      };
      const stocked = await seedStock(trx, author, cars, firstModel);
      await seedLeads(trx, stocked, staff, timeZone);
      return stocked;
    });
    await Promise.all(
      stock.map((car, place) => photograph(context, car, place)),
    );
  }
}
