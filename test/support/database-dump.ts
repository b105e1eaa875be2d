import type { Database } from '@attendance/server';

/** Every row of every table as text, or only one company's. */
export async function dumpDatabase({ $client: pool }: Database, companyId?: string) {
  const [tables] = await pool.query(
    `select table_name as name, max(column_name = 'company_id') as ofCompany
     from information_schema.columns where table_schema = database() group by table_name order by table_name`,
  );
  const dump = {};
  for (const { name, ofCompany } of tables) {
    const key = name === 'companies' ? 'id' : ofCompany && 'company_id';
    if (!companyId) [dump[name]] = await pool.query('select * from ??', [name]);
    else if (key)
      [dump[name]] = await pool.query('select * from ?? where ?? = ?', [name, key, companyId]);
  }
  return JSON.stringify(dump, null, 1);
}
