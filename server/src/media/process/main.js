// Entry point of the child process that MediaProcess starts.
import { renderDisplayImage } from '../image/renderImage.js';
import { createThumbHash } from '../image/thumbHash.js';
import { readTags, stopExifTool } from '../metadata/readTags.js';
import { renderMedia } from '../renderMedia.js';
import { encodeVideo } from '../video/encodeVideo.js';
import { serializeError } from './errorTransfer.js';

const TASKS = {
  createThumbHash,
  encodeVideo,
  readTags,
  renderDisplayImage,
  renderMedia,
};

const controllersByTaskId = new Map();

async function runTask({ taskId, taskName, taskArguments }) {
  const controller = new AbortController();
  controllersByTaskId.set(taskId, controller);
  try {
    const result = await TASKS[taskName](...taskArguments, controller.signal);
    return { taskId, result };
  } catch (error) {
    return { taskId, error: serializeError(error) };
  } finally {
    controllersByTaskId.delete(taskId);
  }
}

async function handleRequest(request) {
  if (request.isAborted) {
    controllersByTaskId.get(request.taskId)?.abort();
    return;
  }
  // A send fails only if the parent has exited, which `disconnect` reports.
  process.send(await runTask(request), () => {});
}

async function exitWithChildren() {
  await stopExifTool();
  process.kill(-process.pid, 'SIGKILL');
}

// The channel also closes when the parent is killed, even while the modules
// above are loading.
if (process.connected) {
  process.on('message', handleRequest).on('disconnect', exitWithChildren);
}
