import { program } from 'commander';
import { loadConfig } from '../config.js';
import { closeContext, openContext } from '../context.js';
import { reportFatalError } from '../lifecycle.js';

/**
 * Returns an action that imports `modulePath` and calls its default export with
 * the context, then the command's arguments and options.
 */
function createAction(modulePath, buildContext = openContext) {
  return async (...commandArguments) => {
    const { default: runCommand } = await import(modulePath);
    const context = await buildContext(loadConfig());
    try {
      await runCommand(context, ...commandArguments);
    } finally {
      await closeContext(context);
    }
  };
}

program.name('npm run cli --').description('Manage a Homeroll library');

program
  .command('create-user')
  .description('add a member; the password comes from a prompt or stdin')
  .requiredOption('--username <username>')
  .requiredOption('--display-name <name>')
  .option('--admin', 'make the member an administrator')
  .action(createAction('./createUser.js'));

program
  .command('reset-password')
  .description("set a member's password and sign the member out everywhere")
  .requiredOption('--username <username>')
  .action(createAction('./resetPassword.js'));

program
  .command('run-worker')
  .description('run background jobs without serving requests')
  .action(createAction('./runWorker.js'));

await program.parseAsync().catch(reportFatalError);
