import type { Database } from '@attendance/server';

async function tablesIn(pool) {
  const [tables] = await pool.query(
    `select table_name as name, max(column_name = 'company_id') as ofCompany
     from information_schema.columns where table_schema = database() group by table_name order by table_name`,
  );
  return tables.map(({ name, ofCompany }) => ({
    name,
    key: name === 'companies' ? 'id' : ofCompany && 'company_id',
  }));
}

const companyTables = new WeakMap();

/** Some tests take thousands of these, so it reads only the tables in which the company has rows. */
async function dumpCompany(pool, companyId) {
  if (!companyTables.has(pool))
    companyTables.set(
      pool,
      (await tablesIn(pool)).filter(({ key }) => key),
    );
  const tables = companyTables.get(pool);
  const [[hasRows]] = await pool.query(
    `select ${tables.map(() => 'exists (select 1 from ?? where ?? = ?) as ??').join()}`,
    tables.flatMap(({ name, key }) => [name, key, companyId, name]),
  );
  const dump = {};
  for (const { name, key } of tables)
    [dump[name]] = hasRows[name]
      ? await pool.query({ sql: 'select * from ?? where ?? = ?', dateStrings: true }, [
          name,
          key,
          companyId,
        ])
      : [[]];
  return dump;
}

/** Every row of every table as text, or only one company's. */
export async function dumpDatabase({ $client: pool }: Database, companyId?: string) {
  if (companyId) return JSON.stringify(await dumpCompany(pool, companyId), null, 1);
  const dump = {};
  const [tables] = await pool.query({ sql: 'show tables', rowsAsArray: true });
  for (const [name] of tables) [dump[name]] = await pool.query('select * from ??', [name]);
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
