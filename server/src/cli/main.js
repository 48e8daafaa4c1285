import { AUDIENCES } from '@homeroll/common/schemas/album';
import { Option, program } from 'commander';
import { loadConfig } from '../config.js';
import { closeContext, createContext, openContext } from '../context.js';
import { reportFatalError } from '../lifecycle.js';
import { parseDirectory, parseTimeZone, parseUsernames } from './arguments.js';
import { throwWithAdvice } from './commandErrors.js';

/**
 * Returns an action that imports `modulePath` and calls its default export with
 * the context, then the command's arguments and options.
 */
function createAction(modulePath, buildContext = openContext) {
  return async (...commandArguments) => {
    const { default: runCommand } = await import(modulePath);
    const context = await buildContext(loadConfig());
    try {
      await runCommand(context, ...commandArguments).catch(throwWithAdvice);
    } finally {
      await closeContext(context);
    }
  };
}

program
  .name('npm run cli --')
  .description('Manage a Homeroll library')
  .showHelpAfterError();

program
  .command('create-user')
  .description('add a member; the password comes from a prompt or stdin')
  .requiredOption('--username <username>', 'the name to sign in with')
  .requiredOption('--display-name <name>', 'the name that other members see')
  .option('--admin', 'make the member an administrator')
  .action(createAction('./createUser.js'));

program
  .command('reset-password')
  .description("set a member's password and sign the member out everywhere")
  .requiredOption('--username <username>', 'the member')
  .action(createAction('./resetPassword.js'));

program
  .command('import')
  .description('make an album of each directory of photos; safe to repeat')
  .argument(
    '<directory>',
    'photos, a Google Takeout or an export',
    parseDirectory,
  )
  .requiredOption('--username <username>', 'the member who will own them')
  .addOption(
    new Option(
      '--audience <audience>',
      "who sees new albums (default: private, or an export's own)",
    ).choices(AUDIENCES),
  )
  .option(
    '--members <usernames>',
    'comma-separated, for --audience members',
    parseUsernames,
  )
  .option(
    '--time-zone <zone>',
    'for files with only a UTC time and no coordinates (default: UTC)',
    parseTimeZone,
  )
  .option('--dry-run', 'report what would be imported, and change nothing')
  .action(createAction('./import.js'));

program
  .command('export')
  .description('copy the albums that a member can see into plain directories')
  .argument('<directory>', 'a new or empty directory', parseDirectory)
  .requiredOption('--username <username>', 'the member')
  .action(createAction('./export.js'));

program
  .command('backup')
  .description('copy the database and new originals while the server runs')
  .argument(
    '<directory>',
    'a new directory or an earlier backup',
    parseDirectory,
  )
  .option('--prune', 'also delete the originals of deleted photos from it')
  .action(createAction('./backup.js'));

program
  .command('restore')
  .description('restore a backup into an empty database and DATA_DIR')
  .argument('<directory>', 'the backup', parseDirectory)
  // openContext would create tables in the empty database.
  .action(createAction('./restore.js', createContext));

program
  .command('verify-originals')
  .description('check every original against its checksum; deletes nothing')
  .action(createAction('./verifyOriginals.js'));

program
  .command('run-worker')
  .description('run background jobs without serving requests')
  .action(createAction('./runWorker.js'));

await program.parseAsync().catch(reportFatalError);
