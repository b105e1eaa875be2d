import escapeHtml from 'escape-html';
import { paced } from '../../../../pacing/paced';
import { namePeriod } from '../../exports';
import type { PayrollContext, PayrollTable } from '../layout';
import { factsOf, LEGEND } from './puantaj-words';

const STYLE = `
@page { size: A4 landscape; margin: 8mm }
body { margin: 0; font: 7pt/1.25 system-ui, sans-serif; font-variant-numeric: tabular-nums }
h1 { margin: 0; font-size: 14pt }
p { margin: 1.5mm 0 }
table { width: 100%; border-collapse: collapse }
tr, footer { break-inside: avoid }
th, td { min-width: 3mm; padding: 0 0.3mm; border: 0.5pt solid gray; text-align: center }
td { height: 7mm }
td:nth-child(2) { min-width: 26mm; padding-left: 1mm; text-align: left; overflow-wrap: anywhere }
td:last-child { min-width: 22mm }
.signatures { display: flex; gap: 40mm }
.signatures p { flex: 1; margin-top: 14mm; padding-top: 1mm; border-top: 1pt solid }
`;

const cellsOf = (tag: string, texts: string[]): string =>
  `<tr>${texts.map((text) => `<${tag}>${escapeHtml(text)}</${tag}>`).join('')}</tr>`;

const lineOf = (pairs: string[][]): string =>
  `<p>${escapeHtml(pairs.map((pair) => pair.join(': ')).join(' · '))}</p>`;

export async function printPuantaj(
  { columns, people }: PayrollTable,
  context: PayrollContext,
): Promise<string> {
  const inTurkish = (cell: string, index: number): string =>
    columns[index]?.kind === 'decimal' ? cell.replace('.', ',') : cell;
  let body = '';
  for await (const { rows } of paced(people))
    for (const row of rows) body += cellsOf('td', row.map(inTurkish));
  return `<!doctype html>
<html lang="tr"><head><meta charset="utf-8">
<title>Puantaj ${namePeriod(context.range, ' – ')}</title><style>${STYLE}</style></head><body>
<h1>Puantaj cetveli</h1>${lineOf(factsOf(context))}
<table><thead>${cellsOf(
    'th',
    columns.map(({ title }) => title),
  )}</thead><tbody>${body}</tbody></table>
<footer>${lineOf(Object.entries(LEGEND))}
<p>Hafta tatilinde ve genel tatilde çalışılan saatler, fazla mesainin içindedir.</p>
<div class="signatures"><p>Düzenleyen</p><p>İşveren veya vekili: kaşe ve imza</p></div></footer>
</body></html>`;
}
