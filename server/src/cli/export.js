import { exportLibrary } from '../archive/export/exportLibrary.js';
import { formatCount, reportProblems, withProgressBar } from './output.js';

export default async function runExport(context, directory, { username }) {
  const { albumCount, fileCount, problems } = await withProgressBar(progress =>
    exportLibrary(context, { directory, username, progress }),
  );
  console.log(
    `Exported ${formatCount(albumCount, 'album')} and ${formatCount(fileCount, 'file')} to ${directory}.`,
  );
  reportProblems(
    problems,
    'Copy these files from a backup to DATA_DIR, then export again.',
  );
}
