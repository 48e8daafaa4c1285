import pino from 'pino';

// Only named fields are logged: a pg error also carries its client, with the
// database password, and row values in `detail`.
function serializeError({ name, message, code, stack, cause }) {
  return { name, message, code, stack, cause: cause?.message };
}

// The route pattern replaces the URL, which can hold a tile or share token.
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url };
}

// pino's own destination throws when standard output is a file on a full disk,
// which ends the process. This one drops lines until there is space again.
process.stdout.on('error', () => {});

export function createLogger({ logLevel }, destination = process.stdout) {
  return pino(
    {
      level: logLevel,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: serializeError, req: serializeRequest },
    },
    destination,
  );
}
