/** Ends a command with its cause on one line. */
export function exitWithCause(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
