import { wordsOf } from '../words';

/** "Salary" gives no span of time, but rules out the hour. */
const UNIT_WORDS = {
  salary: 'salary salaried maas maasli',
  hour: 'hour hours hourly hr hrs hrly h ph saat saatlik',
  day: 'day daily diem gun gunluk yevmiye',
  week: 'week weekly wk biweekly fortnight fortnightly hafta haftalik',
  month: 'month monthly mo semimonthly ay aylik',
  year: 'year yearly yr annual annually annum pa yil yillik',
  piece: 'piece shift visit job commission parca vardiya',
};

export type PayUnit = keyof typeof UNIT_WORDS;

const UNIT_OF_WORD = new Map(
  Object.entries(UNIT_WORDS).flatMap(([unit, words]) =>
    words.split(' ').map((word) => [word, unit as PayUnit]),
  ),
);

/** Only words that say nothing else: "Day" may be a shift, and "Ay" a surname. */
const PLAINLY_A_UNIT =
  /^((per |\/ ?)(hour|day|week|month|year|annum)|hour(ly)?|salar(y|ied)( ?[-/(,].*| (non-?)?exempt)?|daily|(bi|semi)?-?(week|month)(ly)?|year(ly)?|annual(ly)?|saatl[iİ]k|g[uü]nl[uü]k|(hafta|ay|y[iı]l)l[iı]k|maa[sş](l[iı])?)$/i;

/** A "Unit" may be a department, so its cells decide. */
const MAY_HOLD_UNITS =
  /^(unit|basis|type|period|frequency|b[iİ]r[iİ]m|per[iİ]yot|dönem|t[iİ]p|tür)$/i;

export function givesAUnit(title: string, text: string): boolean {
  if (PLAINLY_A_UNIT.test(text)) return true;
  return MAY_HOLD_UNITS.test(title) && UNIT_OF_WORD.has(wordsOf(text).join(''));
}

export function unitsIn(text: string): PayUnit[] {
  return wordsOf(text).flatMap((word) => UNIT_OF_WORD.get(word) ?? []);
}

export interface UnitClues {
  /** What the title of the rate's column says. */
  titled: PayUnit[];
  /** The row's cells that say what the rate is for. */
  stated: string[];
  /** Those that may say only how often it is paid out: hourly staff are paid weekly too. */
  hinted: string[];
}

/** What a row's rate is for. With no clue at all it is the hour. */
export function payUnitOf({ titled, stated, hinted }: UnitClues): PayUnit | 'unknown' {
  const hints = hinted.flatMap(unitsIn);
  const said = [
    ...stated.flatMap(unitsIn),
    ...titled,
    ...hints.filter((unit) => unit === 'salary' || unit === 'hour'),
  ];
  const others = said.filter((unit) => unit !== 'hour');
  const unit = others.find((other) => other !== 'salary') ?? others[0] ?? said[0];
  return unit ?? (stated.length > 0 ? 'unknown' : (hints[0] ?? 'hour'));
}

/** Only where the list says so outright: "Monthly" among the hints may be no more than the payday. */
export function isForAMonth({ titled, stated, hinted }: UnitClues): boolean {
  const spans = [...titled, ...stated.flatMap(unitsIn)].filter((unit) => unit !== 'salary');
  return (
    spans.length > 0 &&
    spans.every((unit) => unit === 'month') &&
    !hinted.flatMap(unitsIn).includes('hour')
  );
}
