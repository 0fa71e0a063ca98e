/** Tells an open app what to read again. It carries no data of its own. */
export interface LiveChange {
  topic: 'vehicles' | 'leads' | 'access';
  /** The car, lead or user concerned; absent when many are. */
  id?: string;
}

/** A quiet stream still speaks this often, so that a dead one can be told. */
export const LIVE_HEARTBEAT_SECONDS = 20;
