import {
  bigint,
  customType,
  date,
  int,
  primaryKey,
  type AnyMySqlColumn,
  type PrimaryKeyBuilder,
} from 'drizzle-orm/mysql-core';

/** A TypeScript function for each kind of column, since drizzle's builders cannot be shared. */
export const kind = <Builder>(build: () => Builder): (() => Builder) => build;

// Each column names its character set, because a server may default to one without emoji, and
// compares bytes, because the usual collations take "ayse" and "ayşe" for the same word.
const varcharIn = (charset: string) =>
  customType<{ data: string; config: { length: number }; configRequired: true }>({
    dataType: ({ length }) => `varchar(${length}) character set ${charset} collate ${charset}_bin`,
  });

export const ascii = varcharIn('ascii');
export const unicode = varcharIn('utf8mb4');

export const TEXT_TYPE = 'mediumtext character set utf8mb4 collate utf8mb4_bin';

/** Text, because MariaDB and MySQL hand their own JSON types to the driver differently. */
export const json = customType<{ data: unknown; driverData: string }>({
  dataType: () => TEXT_TYPE,
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (text) => JSON.parse(text),
});

export const id = kind(() => ascii({ length: 26 }));
/** A SHA-256 digest or 256 random bits. */
export const digest = kind(() => ascii({ length: 64 }));
/** One of a set of names that grows without a migration. */
export const keyword = kind(() => ascii({ length: 32 }));
/** Epoch milliseconds: exact, free of the connection's zone, and quicker to read than DATETIME. */
export const instant = kind(() => bigint({ mode: 'number' }));
export const revision = kind(() => int().notNull().default(1));
export const localDate = kind(() => date({ mode: 'string' }));

/** Named, because drizzle's own name for it lists every column and can pass MySQL's limit. */
export const keyedBy = (...columns: [AnyMySqlColumn, ...AnyMySqlColumn[]]): PrimaryKeyBuilder =>
  primaryKey({ name: 'pk', columns });
