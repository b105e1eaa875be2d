import type { Point } from '../zones';
import { pointInMapLink } from './point-in-map-link';
import type { Reading } from './reading';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*['′’]\s*(?:(${NUMBER})\s*["″”])?)?)?`;
/** Hemispheres by their English or Turkish initials. */
const PAIR = new RegExp(String.raw`^\(?${ANGLE}\s*([NSKG]?)[\s,;]+${ANGLE}\s*([EWDB]?)\)?$`, 'i');

/** Latitude then longitude, as maps copy them: decimal, in degrees and minutes, or inside a link. */
export function readPoint(typed: string): Reading<Point> {
  const point = pointInMapLink(typed) ?? pairIn(typed);
  if (point && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180) return { value: point };
  return { reason: typed.includes('://') ? 'link_without_position' : 'not_a_position' };
}

function pairIn(typed: string): Point | undefined {
  const text = typed.trim().replace(/−/g, '-').replace(/\s+/g, ' ');
  const parts = PAIR.exec(text);
  // "41,28" may be one number or two.
  if (!parts || /^-?\d+,\d+(,\d+)?$/.test(text)) return undefined;
  return { lat: degreesOf(parts.slice(1, 6)), lng: degreesOf(parts.slice(6)) };
}

function degreesOf([sign, degrees, minutes, seconds, hemisphere = '']: (
  string | undefined
)[]): number {
  const numberOf = (text = '0'): number => Number(text.replace(',', '.'));
  const size = numberOf(degrees) + numberOf(minutes) / 60 + numberOf(seconds) / 3600;
  return sign === '-' || /[SWGB]/i.test(hemisphere) ? -size : size;
}
