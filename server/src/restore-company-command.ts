import { field } from '@attendance/contract';
import type { Database } from './db';
import { listRestorable, restoreForManager } from './features/people/company-deletion';
import { Refusal } from './refusal';

const USAGE = 'To restore one: npm start -- restore-company COMPANY_ID MANAGER_EMAIL';

const ADVICE: Record<string, string | undefined> = {
  nothing_to_restore:
    'No company with that id can be restored. Leave out both arguments for a list.',
  no_account: 'No account has that address. Its owner must sign up first.',
  already_member: 'That account is in another company, and must leave it first.',
};

/** With no arguments it lists the companies that can be restored. Returns what to print. */
export async function restoreCompanyCommand(db: Database, args: string[]): Promise<string> {
  try {
    return await (args.length === 0 ? list(db) : restore(db, args));
  } catch (error) {
    throw error instanceof Refusal ? new Error(ADVICE[error.code] ?? error.code) : error;
  }
}

async function list(db: Database): Promise<string> {
  const lines = (await listRestorable(db, Date.now())).map(
    ({ id, name, erasedOn }) => `${id}  erased on ${erasedOn}  ${JSON.stringify(name)}`,
  );
  return lines.length > 0 ? [...lines, USAGE].join('\n') : 'No company waits to be erased.';
}

async function restore(db: Database, [id, address, ...extra]: string[]): Promise<string> {
  const companyId = field.id.safeParse(id).data;
  const email = field.email.safeParse(address).data;
  if (!companyId || !email || extra.length > 0) throw new Error(USAGE);
  await restoreForManager(db, { companyId, email }, Date.now());
  return `Restored, with ${email} as a manager.`;
}
