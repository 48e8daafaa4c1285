import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

// sharp shares libuv's 4 threads with file reads, so one stays free for requests.
export const MAX_PARALLEL_DECODES = Math.min(3, availableParallelism());

export const limitDecodes = pLimit(MAX_PARALLEL_DECODES);
