import type { Drive } from './vocabulary';
export function driveFromCodes(_: unknown): Drive[] {
  return [];
}
