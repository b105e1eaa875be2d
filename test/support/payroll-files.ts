import { parse } from 'csv-parse/sync';

/** As a payroll program reads it: a byte-order mark would spoil the first title. */
export const importedRecordsOf = ({ bytes }) =>
  parse(Buffer.from(bytes), { columns: true, record_delimiter: '\r\n' });

/** Reads a LODAS file by what its own sections declare. */
export function lodasOf({ bytes }) {
  const sections = {};
  let lines;
  for (const line of new TextDecoder('windows-1252').decode(bytes).split('\r\n').filter(Boolean)) {
    if (line.startsWith('[')) lines = sections[line.slice(1, -1)] = [];
    else lines.push(line);
  }
  const general = Object.fromEntries(sections.Allgemein.map((line) => line.split('=')));
  const fieldsOf = (line) => line.split(general.Feldtrennzeichen).slice(0, -1);
  const types = new Map(
    sections.Satzbeschreibung.map(fieldsOf).map(([type, , ...names]) => [type, names]),
  );
  const bookings = sections.Bewegungsdaten.map(fieldsOf).map(([type, ...values]) =>
    Object.fromEntries(
      types.get(type).map((name, index) => [name.replace('#bwd', ''), values[index]]),
    ),
  );
  return { general, bookings };
}

/** A puantaj row's days as one word, with a dot for an empty cell. */
export const dayCodesOf = (row) =>
  Object.keys(row)
    .filter((title) => /^\d/.test(title))
    .map((title) => row[title] || '.')
    .join('');
