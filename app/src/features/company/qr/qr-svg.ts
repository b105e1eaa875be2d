import { renderSVG } from 'uqr';

/** Black on white whatever the theme, with the margin that scanners need. */
export function qrSvg(payload: string): string {
  return renderSVG(payload, { ecc: 'M', border: 4 });
}
