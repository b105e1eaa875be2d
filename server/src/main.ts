import { existsSync } from 'node:fs';
import { DIRECT } from './adapters/push/transport';
import { explainStartFailure } from './process/start-failure';
import { runCommand } from './run-command';
import { runServer } from './run-server';

async function main(args: string[]): Promise<void> {
  // What the environment has already is kept.
  const { ENV_FILE } = process.env;
  if (ENV_FILE || existsSync('.env')) process.loadEnvFile(ENV_FILE || '.env');
  if (args.length === 0) return runServer(DIRECT);
  process.stdout.write(`${await runCommand(args, process.env)}\n`);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  process.stderr.write(`${explainStartFailure(error)}\n`);
  process.exit(1);
});
