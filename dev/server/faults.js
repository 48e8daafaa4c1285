import { ERROR_STATUS_BY_CODE } from '@homeroll/common/errorCodes';
import { setTimeout as delay } from 'node:timers/promises';

const DEFAULT_DELAY_MS = 3000;

function createErrorInjector(code) {
  return (request, reply) =>
    reply
      .code(ERROR_STATUS_BY_CODE[code])
      .send({ error: { code, message: 'Injected by the dev server' } });
}

const INJECTORS_BY_KIND = {
  unauthorized: createErrorInjector('UNAUTHENTICATED'),
  gone: createErrorInjector('SHARE_LINK_GONE'),
  failed: createErrorInjector('INTERNAL_ERROR'),

  async slow(request, reply, { delayMs = DEFAULT_DELAY_MS }, signal) {
    // An abort means that the fault was cleared, so the request proceeds.
    await delay(delayMs, null, { signal }).catch(() => {});
  },

  dropped(request, reply) {
    reply.hijack();
    request.socket.destroy();
  },
};

export const FAULT_KINDS = Object.keys(INJECTORS_BY_KIND);

function isMatch({ path = '', method }, request) {
  const isPathMatch =
    path instanceof RegExp
      ? path.test(request.url)
      : request.url.includes(path);
  return isPathMatch && (!method || method === request.method);
}

/**
 * A fault is `{ kind, path, method, count, delayMs }`. It applies to the next
 * `count` matching requests, or to all of them without `count`.
 */
export function createFaults() {
  let activeFaults = [];
  let abortController = new AbortController();

  return {
    list: () => activeFaults.filter(({ count }) => count > 0),

    set(fault) {
      if (!FAULT_KINDS.includes(fault.kind)) {
        throw new Error(`kind ${fault.kind} is not one of ${FAULT_KINDS}`);
      }
      activeFaults.unshift({ ...fault, count: fault.count ?? Infinity });
    },

    clear() {
      activeFaults = [];
      abortController.abort();
      abortController = new AbortController();
    },

    /** Applies the newest matching fault, as a Fastify onRequest hook. */
    async inject(request, reply) {
      const fault = this.list().find(entry => isMatch(entry, request));
      if (fault) {
        fault.count -= 1;
        const injectFault = INJECTORS_BY_KIND[fault.kind];
        await injectFault(request, reply, fault, abortController.signal);
      }
    },
  };
}
