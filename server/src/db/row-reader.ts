import { compileFunction } from 'node:vm';
import { Column, is, SQL } from 'drizzle-orm';

export type RowReader = (cells: unknown[]) => unknown;

/**
 * Turns a row's cells into what a query selects. A group whose cells are all null, as after a left
 * join, is null. An expression comes as the driver reads it.
 *
 * It is written out for each query, from the names in our own source: V8 cannot optimise one loop
 * that fills rows of every shape.
 */
export function readerOf(selection: object): RowReader {
  const fields: (Column | SQL)[] = [];

  function sourceOf(part: object): string {
    const first = fields.length;
    if (is(part, Column) || is(part, SQL)) {
      fields.push(part);
      const cell = `cells[${first}]`;
      return is(part, SQL)
        ? cell
        : `${cell} === null ? null : fields[${first}].mapFromDriverValue(${cell})`;
    }
    const entries = Object.entries(part).map(
      ([key, inner]) => `${JSON.stringify(key)}: ${sourceOf(inner)}`,
    );
    const areNull = fields.slice(first).map((_, index) => `cells[${first + index}] === null`);
    return `${areNull.join(' && ')} ? null : { ${entries.join()} }`;
  }

  return compileFunction(`return (cells) => ${sourceOf(selection)}`, ['fields'])(fields);
}
