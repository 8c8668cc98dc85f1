import { Option, program } from 'commander';
import { version } from '../../package.json';
import { readSettings } from './settings';
import { printSetupLinks } from './setup-link';
import { start } from './start';

const dataOption = new Option('--data <folder>', 'where the embedded database lives');

program
  .name('windoor')
  .description('Sales system for window and door manufacturers and their retail stores')
  .version(version)
  .addHelpText(
    'afterAll',
    `
Environment:
  DATABASE_URL           use this PostgreSQL in place of the embedded database
  PUBLIC_URL             the base of shared links (default: the listening address)
  DEMO_PASSWORD          the password of the demo's accounts (default: a random one)
  RATE_LIMIT_PER_MINUTE  requests that one user may make (default: 3000)`,
  );

program
  .command('start')
  .description('migrate the database, then serve the API and all three clients on one port')
  .option('--demo', 'serve a made-up business, kept apart from real data')
  .option('--port <number>', 'the port to listen on (default: 3000)')
  .option('--host <address>', 'the address to listen on (default: 127.0.0.1)')
  .addOption(dataOption)
  .action((options: object) => start(readSettings(options)));

program
  .command('setup-link')
  .description('print a one-time link that sets up another manufacturer')
  .option('--count <number>', 'how many links to print (default: 1)')
  .addOption(dataOption)
  .action((options: object) => printSetupLinks(readSettings(options)));

try {
  await program.parseAsync();
} catch (error) {
  program.error(error instanceof Error && error.message ? error.message : String(error));
}
