import type { Generated } from 'kysely';

export interface HttpTables {
  idempotencyKeys: {
    userId: string;
    dealershipId: string;
    route: string;
    key: string;
    madeId: string;
    createdAt: Generated<string>;
  };
  rateWindows: { key: Buffer; count: number; endsAt: string };
}
