import type { Db } from '../db/connect';
import { choicesSchema, type Choices } from './fields';

/** What the owner chose when a file of this layout was last imported. */
export async function recallChoices(
  db: Db,
  dealershipId: string,
  signature: string,
) {
  const saved = await db
    .selectFrom('importLayouts')
    .select('choices')
    .where('dealershipId', '=', dealershipId)
    .where('signature', '=', signature)
    .executeTakeFirst();
  return choicesSchema.safeParse(saved?.choices).data;
}

export async function rememberChoices(
  db: Db,
  dealershipId: string,
  signature: string,
  choices: Choices,
) {
  await db
    .insertInto('importLayouts')
    .values({ dealershipId, signature, choices })
    .onConflict(conflict =>
      conflict.columns(['dealershipId', 'signature']).doUpdateSet({ choices }),
    )
    .execute();
}
