// React Native's AbortSignal lacks `any` and `throwIfAborted`. ky needs both to
// close a request that timed out or that its caller cancelled.

AbortSignal.any = signals => {
  const controller = new AbortController();
  for (const signal of signals) {
    if (signal.aborted) {
      controller.abort();
    }
    signal.addEventListener('abort', () => controller.abort(), { once: true });
  }
  return controller.signal;
};

AbortSignal.prototype.throwIfAborted = function throwIfAborted() {
  if (this.aborted) {
    throw Object.assign(new Error('The signal is aborted'), {
      name: 'AbortError',
    });
  }
};
