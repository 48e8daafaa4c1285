import { restoreBackup } from '../archive/backup/restoreBackup.js';
import { formatCount, reportProblems, withProgressBar } from './output.js';
import { assertSystemUser } from './systemUser.js';

export default async function runRestore(context, directory) {
  await assertSystemUser(context.config);
  const { createdAt, photoCount, queuedVideoCount, problems } =
    await withProgressBar(progress =>
      restoreBackup(context, { directory, progress }),
    );
  console.log(
    `Restored the backup of ${createdAt} with ${formatCount(photoCount - problems.length, 'original')}.`,
  );
  console.log(
    `Start the server. It will convert ${formatCount(queuedVideoCount, 'video')}, and members will sign in again.`,
  );
  reportProblems(
    problems,
    'Upload or import an intact copy of each of these files to repair it.',
  );
}
