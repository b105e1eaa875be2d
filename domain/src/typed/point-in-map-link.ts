import type { Point } from '../zones';

const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`(-?\d+\.\d+),[+ ]?(-?\d+\.\d+)`;

/** The pin comes first: the middle of the view can be hundreds of metres from it. */
const PLACES = [
  // Google lists earlier places before the chosen one.
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  String.raw`[?&]sp=point\.${DEGREES}_${DEGREES}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate|pt|\w+\[point])=(?:loc:)?${PAIR}`,
  `/(?:place|search|dir/)/${PAIR}`,
  `(?:@|geo:|[?&]ll=)${PAIR}`,
  String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
  `[?&]cp=${DEGREES}~${DEGREES}`,
  String.raw`[?&]\w+=${PAIR}`,
].map((pattern) => new RegExp(pattern));

const LONGITUDE_FIRST = /(?:^|[/.])yandex\.[a-z.]+\//;

export function pointInMapLink(link: string): Point | undefined {
  // Not `decodeURIComponent`, which throws on a link that was cut short.
  const text = link.replace(/%([2-7][\da-f])/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  const match = PLACES.map((place) => place.exec(text)).find(Boolean);
  if (!match) return undefined;
  const [first, second] = [Number(match[1]), Number(match[2])];
  return LONGITUDE_FIRST.test(text) ? { lat: second, lng: first } : { lat: first, lng: second };
}
