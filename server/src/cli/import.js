import { importDirectory } from '../archive/import/importDirectory.js';
import { ensurePlaceData } from '../geo/placeImport.js';
import { waitForShutdownSignal } from '../lifecycle.js';
import { assertProgramsInstalled } from '../requiredPrograms.js';
import { SetupError } from '../SetupError.js';
import { formatCount, printList, withProgressBar } from './output.js';
import { assertSystemUser } from './systemUser.js';

const INTERRUPTED_EXIT_CODE = 130;

function printSummary(report, isDryRun) {
  const { addedCount, duplicateCount, albums, skipped } = report;
  const getTitles = isNew =>
    albums.filter(album => album.isNew === isNew).map(album => album.title);
  printList('New albums', getTitles(true));
  printList('Existing albums', getTitles(false));
  printList(
    'Skipped',
    skipped.map(({ path, reason }) => `${path}: ${reason}`),
  );
  console.log(
    `${isDryRun ? 'Dry run: would add' : 'Added'} ${formatCount(addedCount, 'file')} ` +
      `and ${formatCount(getTitles(true).length, 'album')}; ` +
      `${formatCount(duplicateCount, 'duplicate')}, ${skipped.length} skipped.`,
  );
}

export default async function runImport(context, directory, options) {
  const { username, audience, members, timeZone, dryRun: isDryRun } = options;
  if ((audience === 'members') !== members?.length > 0) {
    throw new SetupError(
      '--audience members and --members go together, as in --audience members --members anna,ben.',
    );
  }
  await assertProgramsInstalled();
  if (!isDryRun) {
    await assertSystemUser(context.config);
    await ensurePlaceData(context);
  }
  const controller = new AbortController();
  const { signal } = controller;
  waitForShutdownSignal().then(() => controller.abort());

  const report = await withProgressBar(progress =>
    importDirectory(context, {
      directory,
      username,
      audience,
      memberUsernames: members,
      timeZone,
      isDryRun,
      progress,
      signal,
    }),
  );
  printSummary(report, isDryRun);
  if (report.stopReason) {
    console.log('The import stopped early. Run the same command to continue.');
    if (!signal.aborted) {
      throw report.stopReason;
    }
    process.exitCode = INTERRUPTED_EXIT_CODE;
  }
}
