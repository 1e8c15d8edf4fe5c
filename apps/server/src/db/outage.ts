// SQLSTATEs for a lost connection, a server that is stopping, starting or full, and one that has become a standby.
const outageCode =
  /^(08...|57P0[123]|53300|25006|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;

// pg gives its own errors no code.
const outageMessage = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Whether a statement failed because the database cannot be reached, so that trying again later can help. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = "", message, cause } = error as NodeJS.ErrnoException;
  return outageCode.test(code) || outageMessage.test(message) || isDatabaseOutage(cause);
}
