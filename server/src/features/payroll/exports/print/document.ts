import type { ExportContext } from '../export-context';
import { namePeriod } from '../name-period';

/** Sized so that a usual month fits one sheet of A4 or Letter. */
const STYLE = `
@page { margin: 12mm }
body { margin: 0; font: 8pt/1.3 system-ui, sans-serif; font-variant-numeric: tabular-nums }
section + section { break-before: page }
header, .signatures { display: flex; justify-content: space-between; gap: 12mm }
header { align-items: flex-end; margin-bottom: 3mm; overflow-wrap: anywhere }
header div + div { text-align: right }
h1 { margin: 0; font-size: 16pt }
p { margin: 0 }
table { width: 100%; border-collapse: collapse }
table + table { margin-top: 4mm }
thead .times { font-weight: bold }
tr, footer { break-inside: avoid }
th, td { padding: 0.2mm 1.5mm; border-bottom: 0.5pt solid silver; text-align: left; vertical-align: top }
thead th { border-bottom: 1pt solid; vertical-align: bottom }
tbody th, td.figure, .times { font-weight: inherit; white-space: nowrap }
.figure { width: 1%; text-align: right }
.total { border-top: 1.5pt solid; font-weight: bold }
footer { margin-top: 2mm }
.signatures p { flex: 1; margin-top: 13mm; padding-top: 1mm; border-top: 1pt solid }
`;

export function documentStart({ language, strings, range }: ExportContext): string {
  return `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8">
<title>${strings.timesheet} ${namePeriod(range, ' – ')}</title><style>${STYLE}</style></head><body>`;
}

export const DOCUMENT_END = '</body></html>';
