import { createBackup } from '../archive/backup/createBackup.js';
import { formatCount, reportProblems, withProgressBar } from './output.js';

export default async function runBackup(context, directory, { prune }) {
  const { photoCount, copiedCount, prunedCount, problems } =
    await withProgressBar(progress =>
      createBackup(context, { directory, shouldPrune: prune, progress }),
    );
  console.log(
    `Backed up the database and ${formatCount(photoCount - problems.length, 'original')} to ${directory}: ${copiedCount} copied, ${prunedCount} pruned.`,
  );
  reportProblems(
    problems,
    'These files are not in the backup. Upload or import an intact copy of each, or delete its photo in the app.',
  );
}
