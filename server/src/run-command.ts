import { openDatabase, type Database } from './db';
import { forgetPins } from './features/clock/kiosk';
import { readSettings, serverSettings } from './process/settings';
import { restoreCompanyCommand } from './restore-company-command';

const COMMANDS = new Map<string, (db: Database, args: string[]) => Promise<string>>([
  ['restore-company', restoreCompanyCommand],
  ['forget-pins', async (db) => `Kiosk PINs removed: ${await forgetPins(db)}.`],
]);

/** An operator's command needs only the database. Returns what to print. */
export async function runCommand(
  [name = '', ...args]: string[],
  environment: NodeJS.ProcessEnv,
): Promise<string> {
  const command = COMMANDS.get(name);
  if (!command)
    throw new Error(`Give no argument to serve, or ${[...COMMANDS.keys()].join(' or ')}.`);
  const settings = readSettings(
    serverSettings.pick({ DATABASE_URL: true, DATABASE_PASSWORD: true }),
    environment,
  );
  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_PASSWORD);
  return command(db, args).finally(() => db.$client.end());
}
