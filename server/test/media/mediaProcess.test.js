import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, afterEach, it } from 'node:test';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { MediaProcess } from '../../src/media/process/MediaProcess.js';
import { createJpeg, createVideo } from '../support/mediaFixtures.js';

const directory = await mkdtemp(path.join(tmpdir(), 'homeroll-test-'));
after(() => rm(directory, { recursive: true }));
const jpegPath = path.join(directory, 'photo.jpg');
await writeFile(jpegPath, await createJpeg());
// ffprobe waits for a writer to open this, so a task on it stays in progress.
const fifoPath = path.join(directory, 'video.mp4');
execFileSync('mkfifo', [fifoPath]);

const TAG_TASK = ['readTags', [jpegPath, 'image/jpeg']];
const BLOCKED_TASK = ['encodeVideo', [fifoPath, 'video/mp4', 'unused.mp4']];

const mediaProcess = new MediaProcess();
afterEach(() => mediaProcess.stop());

function listRunningProcesses() {
  return execFileSync('ps', ['-Ao', 'pid=,ppid=,pgid=,state=,args='])
    .toString()
    .split('\n')
    .map(line => line.trim().split(/\s+/))
    .filter(([, , , state]) => state && !state.startsWith('Z'))
    .map(([id, parentId, groupId, , ...commandLine]) => ({
      id: Number(id),
      parentId: Number(parentId),
      groupId: Number(groupId),
      commandLine: commandLine.join(' '),
    }));
}

function findMediaProcessId(serverId = process.pid) {
  return listRunningProcesses().find(
    ({ parentId, commandLine }) =>
      parentId === serverId && commandLine.endsWith('process/main.js'),
  )?.id;
}

function waitUntilGroupExits(expectedGroupId) {
  assert.ok(expectedGroupId, 'The media process is not running');
  return waitUntil(() =>
    listRunningProcesses().every(({ groupId }) => groupId !== expectedGroupId),
  );
}

it('exits after its last task once idleTimeoutMs has passed', async () => {
  const task = new MediaProcess({ idleTimeoutMs: 0 }).runTask(...TAG_TASK);
  const processId = findMediaProcessId();

  await task;

  await waitUntilGroupExits(processId);
});

it('aborts a transcode in progress', async () => {
  const videoPath = path.join(directory, 'clip.mp4');
  await writeFile(videoPath, await createVideo());
  const controller = new AbortController();
  const task = mediaProcess.runTask(
    'encodeVideo',
    [videoPath, 'video/mp4', path.join(directory, 'output.mp4')],
    controller.signal,
  );

  controller.abort();

  await assert.rejects(task, /aborted/);
});

it('fails the task in progress when it crashes', async () => {
  const task = mediaProcess.runTask(...BLOCKED_TASK);

  process.kill(findMediaProcessId(), 'SIGKILL');

  await assert.rejects(task, /exited with SIGKILL/);
});

it('runs the next task after a crash', async () => {
  const task = mediaProcess.runTask(...BLOCKED_TASK);
  process.kill(findMediaProcessId(), 'SIGKILL');
  await assert.rejects(task);

  const tags = await mediaProcess.runTask(...TAG_TASK);

  assert.equal(tags['File:FileType'], 'JPEG');
});

it('runs the next task after a failed start', async () => {
  // An environment above the system's limit makes the spawn throw, as ENOMEM does.
  process.env.OVERSIZED_VALUE = 'x'.repeat(2 ** 21);
  const task = mediaProcess.runTask(...TAG_TASK);
  delete process.env.OVERSIZED_VALUE;
  await assert.rejects(task, { code: 'E2BIG' });

  const tags = await mediaProcess.runTask(...TAG_TASK);

  assert.equal(tags['File:FileType'], 'JPEG');
});

it('leaves no ExifTool behind when it is stopped while it loads', async () => {
  mediaProcess.start();
  const processId = findMediaProcessId();

  await mediaProcess.stop();

  await waitUntilGroupExits(processId);
});

it('leaves no ExifTool behind when it crashes', async () => {
  await mediaProcess.runTask(...TAG_TASK);
  const processId = findMediaProcessId();

  process.kill(processId, 'SIGKILL');

  await waitUntilGroupExits(processId);
});

it('leaves no ExifTool or ffprobe behind when the server is killed', async () => {
  const script = `
    import { MediaProcess } from '${import.meta.resolve('../../src/media/process/MediaProcess.js')}';
    const mediaProcess = new MediaProcess();
    mediaProcess.runTask(...${JSON.stringify(BLOCKED_TASK)});
    await mediaProcess.runTask(...${JSON.stringify(TAG_TASK)});
    console.log('ready');`;
  const server = spawn(process.execPath, ['--input-type=module', '-e', script]);
  await once(server.stdout, 'data');
  const processId = findMediaProcessId(server.pid);

  server.kill('SIGKILL');

  await waitUntilGroupExits(processId);
});
