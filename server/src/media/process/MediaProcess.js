import { fork } from 'node:child_process';
import { deserializeError } from './errorTransfer.js';

const ENTRY_URL = new URL('main.js', import.meta.url);
const DEFAULT_IDLE_TIMEOUT_MS = 5000;

function forkChild() {
  return fork(ENTRY_URL, {
    // `npm run server` makes glibc return freed buffers to the system at once.
    // That costs a tenth more CPU time here, and the exit returns them anyway.
    env: {
      ...process.env,
      MALLOC_MMAP_THRESHOLD_: undefined,
      MALLOC_TRIM_THRESHOLD_: undefined,
    },
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    // A process group of its own, which can be killed as a whole.
    detached: true,
  });
}

// After a crash of the child, its ExifTool and ffmpeg would keep running.
function killProcessGroup(groupId) {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch (error) {
    // macOS reports EPERM for a group that has only zombies left.
    if (!['ESRCH', 'EPERM'].includes(error.code)) {
      throw error;
    }
  }
}

/**
 * Runs the tasks of tasks.js concurrently in one child process. The child exits
 * when idle, which returns the decoders' memory to the system, and its crash
 * fails only the tasks in progress.
 */
export class MediaProcess {
  #child = null;
  #idleTimeoutMs;
  #idleTimer = null;
  #lastTaskId = 0;
  #callbacksByTaskId = new Map();

  constructor({ idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS } = {}) {
    this.#idleTimeoutMs = idleTimeoutMs;
  }

  /** Starts the child, or postpones its exit, ahead of a task. */
  start() {
    this.#child ??= this.#createChild();
    this.#resetIdleTimer();
  }

  /** `signal` aborts a task that takes a signal after `taskArguments`. */
  async runTask(taskName, taskArguments, signal) {
    signal?.throwIfAborted();
    const taskId = ++this.#lastTaskId;
    this.start();
    // A child that failed with EMFILE has no `send`, and emits `error` next.
    this.#child.send?.({ taskId, taskName, taskArguments });
    const result = new Promise((resolve, reject) => {
      this.#callbacksByTaskId.set(taskId, { resolve, reject });
    });
    this.#resetIdleTimer();

    const abortTask = () => this.#child?.send({ taskId, isAborted: true });
    signal?.addEventListener('abort', abortTask);
    try {
      return await result;
    } finally {
      signal?.removeEventListener('abort', abortTask);
    }
  }

  /** Resolves once the child has exited. A later task starts another. */
  async stop() {
    const child = this.#child;
    if (child) {
      this.#releaseChild(child, new Error('The media process was stopped'));
      await new Promise(resolve => child.once('exit', resolve).disconnect());
    }
  }

  #createChild() {
    const child = forkChild();
    return child
      .on('message', response => this.#settleTask(response))
      .on('error', error => this.#releaseChild(child, error))
      .on('exit', (exitCode, signal) => {
        const message = `The media process exited with ${signal ?? exitCode}`;
        this.#releaseChild(child, new Error(message));
        killProcessGroup(child.pid);
      });
  }

  #settleTask({ taskId, result, error }) {
    const callbacks = this.#callbacksByTaskId.get(taskId);
    this.#callbacksByTaskId.delete(taskId);
    this.#resetIdleTimer();
    if (error) {
      callbacks?.reject(deserializeError(error));
    } else {
      callbacks?.resolve(result);
    }
  }

  /** Rejects the tasks of `child` with `error`, unless it has been replaced. */
  #releaseChild(child, error) {
    if (child === this.#child) {
      this.#child = null;
      this.#callbacksByTaskId.forEach(({ reject }) => reject(error));
      this.#callbacksByTaskId.clear();
      this.#resetIdleTimer();
    }
  }

  #resetIdleTimer() {
    clearTimeout(this.#idleTimer);
    if (this.#child && this.#callbacksByTaskId.size === 0) {
      this.#idleTimer = setTimeout(() => this.stop(), this.#idleTimeoutMs);
    }
  }
}
