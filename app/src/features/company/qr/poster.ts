import escapeHtml from 'escape-html';
import { qrSvg } from './qr-svg';

interface Poster {
  language: string;
  company: string;
  heading: string;
  steps: string;
  payload: string;
}

/** One page, on A4 or Letter. */
export function posterHtml({ language, company, heading, steps, payload }: Poster): string {
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<title>${escapeHtml(company)}</title>
<style>
  @page { size: portrait; margin: 18mm }
  body { margin: 0; font: 16pt/1.3 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 32pt }
  h2 { margin: 4mm 0 0; font-size: 22pt; font-weight: 500 }
  svg { width: 150mm; max-width: 100% }
</style>
<h1>${escapeHtml(company)}</h1>
<h2>${escapeHtml(heading)}</h2>
${qrSvg(payload)}
<p>${escapeHtml(steps)}</p>
</html>`;
}
