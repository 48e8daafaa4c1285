const MIN_CHUNK_BYTES = 32 * 1024;
// nginx's default body limit, so that the first request fits through it.
const INITIAL_CHUNK_BYTES = 1024 * 1024;
// A chunk is held in memory as base64.
const MAX_CHUNK_BYTES = 4 * 1024 * 1024;

// Progress is shown once a chunk, so a chunk should take about a second.
const FAST_CHUNK_MS = 750;
const SLOW_CHUNK_MS = 3000;
const FAST_CHUNKS_BEFORE_GROWTH = 4;

/** Finds the chunk size that the connection and any proxy on it can carry. */
export class ChunkSizer {
  sizeBytes = INITIAL_CHUNK_BYTES;
  maxBytes = MAX_CHUNK_BYTES;
  fastChunkCount = 0;

  recordSuccess(chunkBytes, durationMs) {
    if (durationMs > SLOW_CHUNK_MS) {
      this.shrinkBelow(chunkBytes);
    } else if (durationMs < FAST_CHUNK_MS && chunkBytes >= this.sizeBytes) {
      this.fastChunkCount += 1;
    }
    if (this.fastChunkCount === FAST_CHUNKS_BEFORE_GROWTH) {
      this.fastChunkCount = 0;
      this.sizeBytes = Math.min(this.sizeBytes * 2, this.maxBytes);
    }
  }

  /** A proxy's body limit does not change, so the size never grows back. */
  recordRefusal(chunkBytes) {
    this.shrinkBelow(chunkBytes);
    this.maxBytes = this.sizeBytes;
  }

  shrinkBelow(chunkBytes) {
    const halfBytes = Math.max(Math.floor(chunkBytes / 2), MIN_CHUNK_BYTES);
    this.sizeBytes = Math.min(this.sizeBytes, halfBytes);
    this.fastChunkCount = 0;
  }
}
