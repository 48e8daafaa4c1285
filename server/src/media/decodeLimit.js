import { availableParallelism, totalmem } from 'node:os';
import pLimit from 'p-limit';

const DEFAULT_THREAD_POOL_SIZE = 4;

// `npm run cli` enlarges libuv's pool, so that an import uses every core.
const THREAD_POOL_SIZE =
  Number(process.env.UV_THREADPOOL_SIZE) || DEFAULT_THREAD_POOL_SIZE;

// A HEIC decode takes 250 MiB for 12 megapixels, and 2 GiB for 200.
const MEMORY_BYTES_PER_HEIC_DECODE = 2 ** 31;

// sharp runs on libuv's threads. One stays free for headers and ThumbHashes.
export const MAX_PARALLEL_DECODES = Math.min(
  Math.max(THREAD_POOL_SIZE - 1, 1),
  availableParallelism(),
);

export const MAX_PARALLEL_HEIC_DECODES =
  THREAD_POOL_SIZE > DEFAULT_THREAD_POOL_SIZE
    ? Math.min(
        MAX_PARALLEL_DECODES,
        Math.ceil(totalmem() / MEMORY_BYTES_PER_HEIC_DECODE),
      )
    : 1;

export const limitDecodes = pLimit(MAX_PARALLEL_DECODES);
