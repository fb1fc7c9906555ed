function formatError(error: unknown): string {
  // Node reports a refused connection to a host with several addresses without a message.
  if (error instanceof AggregateError) {
    return error.errors.map(formatError).join(', ');
  }
  if (error instanceof Error) {
    return error.cause ? `${error.message}: ${formatError(error.cause)}` : error.message;
  }
  return String(error);
}

/** Ends a command with a message for the operator, without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(formatError(error));
  process.exit(1);
}
