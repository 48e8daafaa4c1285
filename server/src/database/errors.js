// SQLSTATE class 08 is a connection failure, 57P0x a shutdown or start-up, and
// 53300 too many connections.
const UNAVAILABLE_SQLSTATE = /^(08|57P0|53300)/;

// pg gives these errors no code.
const CONNECTION_LOSS_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailable(error) {
  // Node reports a host name with several addresses as an AggregateError.
  const { syscall } = error.errors?.[0] ?? error;
  return (
    ['connect', 'getaddrinfo'].includes(syscall) ||
    (['ECONNRESET', 'EPIPE', 'ETIMEDOUT'].includes(error.code) &&
      Boolean(syscall)) ||
    UNAVAILABLE_SQLSTATE.test(error.code) ||
    CONNECTION_LOSS_MESSAGE.test(error.message)
  );
}

/** True for a full disk or quota, under DATA_DIR or under PostgreSQL. */
export function isStorageFull(error) {
  return ['ENOSPC', 'EDQUOT', '53100'].includes(error.code);
}

/** True when PostgreSQL refuses a NUL character, or a value too large to index. */
export function isUnstorableValue(error) {
  return ['22021', '22P05', '54000'].includes(error.code);
}
