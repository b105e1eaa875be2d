import { DIRECT } from './adapters/push/transport';
import { explainStartFailure } from './process/start-failure';
import { restoreCompanyCommand } from './restore-company-command';
import { runServer } from './run-server';

async function main([command, ...args]: string[]): Promise<void> {
  if (command === undefined) return runServer(DIRECT);
  if (command !== 'restore-company')
    throw new Error('Give no argument to serve, or restore-company.');
  process.stdout.write(`${await restoreCompanyCommand(args, process.env)}\n`);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  process.stderr.write(`${explainStartFailure(error)}\n`);
  process.exit(1);
});
