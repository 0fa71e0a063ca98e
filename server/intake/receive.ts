import { sql } from 'kysely';
import { Refusal } from '@lotlight/domain/errors';
import { LIMITS, RATES } from '@lotlight/domain/limits';
import { isAlert } from '../alerts/alertMail';
import type { Db } from '../db/connect';
import { spendRate } from '../http/rateLimit';
import { lockBuyers } from '../leads/rows';
import { digest } from '../secrets';
import { fileInquiry } from './fileInquiry';
import type { Inquiry } from './reader/inquiry';
import { readMessage } from './reader/readMessage';

const receiveOnce = (db: Db, dealershipId: string, inquiry: Inquiry) =>
  db.transaction().execute(async trx => {
    await lockBuyers(trx, dealershipId);

    // Taken from the reading, so the same lead in another wrapping matches.
    const fingerprint = digest(JSON.stringify(inquiry));
    const receipt = await trx
      .selectFrom('intakeReceipts')
      .select('leadId')
      .where('dealershipId', '=', dealershipId)
      .where('fingerprint', '=', fingerprint)
      .executeTakeFirst();
    if (receipt) {
      return receipt.leadId;
    }

    const leadId = await fileInquiry(trx, dealershipId, inquiry);
    await trx
      .insertInto('intakeReceipts')
      .values({ dealershipId, fingerprint, leadId })
      .execute();
    return leadId;
  });

/** Commits a message's inquiries and gives their leads. A repeat adds nothing. */
export async function receiveMessage(
  db: Db,
  dealershipId: string,
  body: Buffer,
  contentType?: string,
): Promise<string[]> {
  await spendRate(db, `intake ${dealershipId}`, RATES.messagesPerDealership);
  const inquiries = await readMessage(body, contentType);
  if (inquiries.length === 0) {
    throw new Refusal('invalid', 'The message is empty');
  }
  if (inquiries.length > LIMITS.leadsPerMessage) {
    throw new Refusal(
      'too_large',
      `Send at most ${LIMITS.leadsPerMessage} leads in one message`,
    );
  }

  const leadIds = new Set<string>();
  for (const inquiry of inquiries) {
    // A mailbox that forwards everything here would turn each alert into the next lead.
    if (!(inquiry.buyerInferred && isAlert(inquiry.message ?? ''))) {
      leadIds.add(await receiveOnce(db, dealershipId, inquiry));
    }
  }
  return [...leadIds];
}

export async function pruneIntakeReceipts(db: Db) {
  const oldest = sql<string>`now() - make_interval(days => ${LIMITS.redeliveryDays})`;
  await db.deleteFrom('intakeReceipts').where('at', '<', oldest).execute();
}
