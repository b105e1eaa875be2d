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
      [dump[name]] = await pool.query({ sql: 'select * from ?? where ?? = ?', dateStrings: true }, [
        name,
        key,
        companyId,
      ]);
  }
  return JSON.stringify(dump, null, 1);
}

/** Puts a company back as a dump of it had it. */
export async function restoreCompany(db: Database, companyId: string, dump: string) {
  await db.$client.query('delete from deleted_companies');
  const now = JSON.parse(await dumpDatabase(db, companyId));
  for (const [name, rows] of Object.entries(JSON.parse(dump))) {
    if (JSON.stringify(rows) === JSON.stringify(now[name])) continue;
    const [columns] = await db.$client.query(
      `show columns from ?? where Extra not like '%GENERATED%'`,
      [name],
    );
    const fields = columns.map(({ Field }) => Field);
    await db.$client.query('delete from ?? where ?? = ?', [
      name,
      name === 'companies' ? 'id' : 'company_id',
      companyId,
    ]);
    if (rows.length > 0)
      await db.$client.query('insert into ?? (??) values ?', [
        name,
        fields,
        rows.map((row) => fields.map((field) => row[field])),
      ]);
  }
}
