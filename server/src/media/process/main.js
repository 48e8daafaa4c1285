// Entry point of the child process that MediaProcess starts.
import { startExifTool, stopExifTool } from '../metadata/readTags.js';
import { serializeError } from './errorTransfer.js';

// Perl and sharp each take about 100 ms to load, so they load side by side.
startExifTool();
const tasks = await import('./tasks.js');

const controllersByTaskId = new Map();

async function runTask({ taskId, taskName, taskArguments }) {
  const controller = new AbortController();
  controllersByTaskId.set(taskId, controller);
  try {
    const result = await tasks[taskName](...taskArguments, controller.signal);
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
} else {
  await exitWithChildren();
}
