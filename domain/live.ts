/** Tells an open app what to read again. It carries no data of its own. */
export interface LiveChange {
  topic: 'vehicles' | 'leads' | 'access';
  /** The car, lead or user concerned; absent when many are. */
  id?: string;
}
