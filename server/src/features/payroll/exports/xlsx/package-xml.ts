import escapeHtml from 'escape-html';
import { CELL_KINDS, type CellKind } from './sheet';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA = 'application/vnd.openxmlformats';

export const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SPREADSHEET = `${SCHEMAS}/spreadsheetml/2006/main`;

/** Those below 164 are built into the format. 14 and 22 follow the reader's own locale. */
const NUMBER_FORMATS: Record<CellKind, number> = {
  text: 49,
  count: 1,
  decimal: 4,
  rate: 164,
  date: 14,
  dateTime: 22,
};

export function styleOf(kind: CellKind, isBold: boolean): number {
  return 1 + 2 * CELL_KINDS.indexOf(kind) + Number(isBold);
}

const cellStyles = CELL_KINDS.flatMap((kind) =>
  [0, 1].map(
    (
      font,
    ) => `<xf numFmtId="${NUMBER_FORMATS[kind]}" fontId="${font}" fillId="0" borderId="0" xfId="0"
 applyNumberFormat="1" applyFont="1" applyAlignment="1">
<alignment horizontal="${kind === 'text' ? 'left' : 'right'}" indent="1"/></xf>`,
  ),
);

const STYLES = `${XML}<styleSheet xmlns="${SPREADSHEET}">
<numFmts count="1"><numFmt numFmtId="${NUMBER_FORMATS.rate}" formatCode="#,##0.00##"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${1 + cellStyles.length}"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
${cellStyles.join('')}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`;

interface PackagePart {
  path: string;
  kind: string;
}

function relationships(parts: PackagePart[]): string {
  const entries = parts.map(
    ({ path, kind }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATION}/${kind}" Target="${path}"/>`,
  );
  return `${XML}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

function contentTypes(parts: PackagePart[]): string {
  const entries = parts.map(
    ({ path, kind }) =>
      `<Override PartName="/xl/${path}" ContentType="${MEDIA}-officedocument.spreadsheetml.${kind}+xml"/>`,
  );
  return `${XML}<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="${MEDIA}-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>${entries.join('')}</Types>`;
}

/** A sheet's name, and its file's path under `xl/`. */
export interface Tab {
  name: string;
  path: string;
}

/** Every file of a workbook but its sheets, by path. */
export function packageFiles(tabs: Tab[]): Record<string, string> {
  const parts = [
    ...tabs.map(({ path }) => ({ path, kind: 'worksheet' })),
    { path: 'styles.xml', kind: 'styles' },
  ];
  const sheets = tabs.map(
    ({ name }, index) =>
      `<sheet name="${escapeHtml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': contentTypes([{ path: 'workbook.xml', kind: 'sheet.main' }, ...parts]),
    '_rels/.rels': relationships([{ path: 'xl/workbook.xml', kind: 'officeDocument' }]),
    'xl/_rels/workbook.xml.rels': relationships(parts),
    'xl/styles.xml': STYLES,
    'xl/workbook.xml': `${XML}<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATION}">
<bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
  };
}
