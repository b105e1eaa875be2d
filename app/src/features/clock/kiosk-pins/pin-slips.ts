import type { Language, Reply } from '@attendance/contract';
import escapeHtml from 'escape-html';
import { strings } from './strings';

/** Pages to cut up, so that each person sees only their own PIN. */
export function pinSlipsHtml(people: Reply<'drawPins'>['items'], language: Language): string {
  const t = strings[language];
  const slips = people.map(({ displayName, hint, joinedAt, pin }) => {
    const name = escapeHtml(hint ? `${displayName} (${joinedAt ? '' : '…'}${hint})` : displayName);
    return `<div><b>${name}</b><p>${pin}</p><small>${t.slipHint}</small></div>`;
  });
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<title>${t.pins}</title>
<style>
  @page { margin: 12mm }
  body { margin: 0; display: grid; grid-template-columns: repeat(3, 1fr); font: 11pt system-ui, sans-serif }
  div { padding: 5mm; border: 0.2mm dashed; break-inside: avoid; overflow-wrap: anywhere }
  p { margin: 2mm 0; font-size: 22pt; letter-spacing: 0.2em }
</style>
${slips.join('\n')}
</html>`;
}
