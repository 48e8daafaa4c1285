import { verifyOriginals } from '../archive/verifyOriginals.js';
import {
  formatCount,
  printList,
  reportProblems,
  withProgressBar,
} from './output.js';

export default async function runVerifyOriginals(context) {
  const { photoCount, problems, unreferencedPaths } = await withProgressBar(
    progress => verifyOriginals(context, { progress }),
  );
  console.log(
    `Checked ${formatCount(photoCount, 'original')}: ${problems.length} damaged, ${formatCount(unreferencedPaths.length, 'unreferenced file')}.`,
  );
  printList('Unreferenced files, which belong to no photo', unreferencedPaths);
  reportProblems(
    problems,
    'Copy each from the same path in a backup to DATA_DIR, or upload or import it again.',
  );
}
