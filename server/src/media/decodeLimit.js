import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

// `npm run cli` raises libuv's default of 4, so that an import uses every core.
const THREAD_POOL_SIZE = Number(process.env.UV_THREADPOOL_SIZE) || 4;

// sharp shares libuv's threads with file reads, so one stays free for requests.
export const MAX_PARALLEL_DECODES = Math.min(
  Math.max(THREAD_POOL_SIZE - 1, 1),
  availableParallelism(),
);

export const limitDecodes = pLimit(MAX_PARALLEL_DECODES);
