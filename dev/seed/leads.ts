import { shiftDay, todayIn } from '@lotlight/domain/calendar';
import { isOpen, type LeadStatus } from '@lotlight/domain/lead';
import type { Vehicle } from '@lotlight/domain/vehicle';
import type { Db } from '../../server/db/connect';
import { addActivity, insertLead } from '../../server/leads/rows';
import { cycle, minutesAgo } from './cycle';

const FIRST_NAMES =
  'Priya Marcus Elena Tom Aisha Gabe Hannah Wei Rosa Owen Imani'.split(' ');
const LAST_NAMES =
  'Raman Delgado Novak Becker Osei Tran Sutton Kowalski Haddad Pruitt Moreau Yoder Banks'.split(
    ' ',
  );
const MESSAGES = [
  'Is this still available? I could come by after work tomorrow.',
  'What would it cost out the door? My credit union has already approved me.',
  "Has it been in any accidents? I'd like my mechanic to look at it.",
  'Can I book a test drive for Saturday morning?',
  'Would you take my car on trade? It runs well and has new tires.',
  "I'm two hours away. Could you send a few more photos before I drive up?",
  'Looking for something reliable for my daughter. Is the price firm?',
];
const NOTES = [
  'Test drive went well. Wants to bring their partner.',
  'Financing is approved; waiting on the trade-in figure.',
  'Comparing it with one across town. Prefers texts.',
];
const WAY_TO: Record<LeadStatus, LeadStatus[]> = {
  new: [],
  contacted: ['contacted'],
  qualified: ['contacted', 'qualified'],
  won: ['contacted', 'qualified', 'won'],
  lost: ['contacted', 'lost'],
};

interface Story {
  status: LeadStatus;
  /** How long ago the buyer wrote. */
  minutes: number;
}

function storyOf(car: Vehicle, place: number, count: number): Story {
  if (car.soldAt) {
    return {
      status: 'won',
      minutes: (Date.now() - Date.parse(car.soldAt)) / 60_000 + 200,
    };
  }
  const minutes = 6 + place * 40 + 40_000 * (place / count) ** 2.5;
  const later = cycle<LeadStatus>(
    ['contacted', 'qualified', 'contacted', 'lost'],
    place,
  );
  return { minutes, status: place < 6 ? 'new' : later };
}

function inventBuyer(n: number) {
  const name = `${cycle(FIRST_NAMES, n)} ${cycle(LAST_NAMES, n)}`;
  const message = cycle(MESSAGES, n);
  return {
    buyerName: name,
    buyerPhone: n % 9 === 5 ? null : `(312) 555-0${100 + (n % 100)}`,
    buyerEmail:
      n % 9 === 7
        ? null
        : `${name.toLowerCase().replace(' ', '.')}@example.com`,
    message,
    source: cycle(['Website', 'Autotrader', 'CarGurus', 'Cars.com'], n),
    tradeIn: message.includes('on trade') ? '2014 Nissan Altima' : null,
  };
}

/** A lead for each car over the last month, worked by `staff` in turn. */
export async function seedLeads(
  db: Db,
  cars: Vehicle[],
  staff: string[],
  timeZone: string,
) {
  for (const [place, car] of cars.entries()) {
    const { status, minutes } = storyOf(car, place, cars.length);
    const userId = cycle(staff, place);
    const arrived = minutesAgo(minutes);
    const step = (n: number) =>
      minutesAgo(minutes - cycle([7, 12, 4, 26, 15], place) - n * 30);
    const isWorked = status !== 'new';
    const lead = await insertLead(
      db,
      {
        ...inventBuyer(place + cars.length),
        dealershipId: car.dealershipId,
        vehicleId: car.id,
        status,
        createdAt: arrived,
        inquiredAt: arrived,
        assigneeId: isWorked ? userId : null,
        firstResponseAt: isWorked ? step(0) : null,
        followUpOn:
          isWorked && isOpen(status)
            ? shiftDay(todayIn(timeZone), place % 3)
            : null,
      },
      null,
    );
    await db
      .updateTable('leads')
      .set({ waitingSince: isWorked ? null : arrived })
      .where('id', '=', lead.id)
      .execute();
    await db
      .updateTable('leadActivities')
      .set({ at: arrived })
      .where('leadId', '=', lead.id)
      .execute();

    const activities = WAY_TO[status].flatMap((toStatus, n, way) => [
      ...(toStatus === 'contacted'
        ? [{ type: lead.buyerPhone ? 'call' : 'email' } as const]
        : []),
      ...(toStatus === 'qualified'
        ? [{ type: 'note', text: cycle(NOTES, place) } as const]
        : []),
      { type: 'status', fromStatus: way[n - 1] ?? 'new', toStatus } as const,
    ]);
    for (const [n, activity] of activities.entries()) {
      await addActivity(db, lead, { ...activity, userId, at: step(n) });
    }
  }
}
