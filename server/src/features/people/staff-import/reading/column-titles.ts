import { mayRepeat, type StaffColumn } from '@attendance/contract';
import { wordsOf } from '../words';
import { unitsIn } from './pay-units';

const WHOSE =
  '(emp|ee|employees?|staff|worker|associate|(team|staff)?member|calisan(in)?|personel(in)?|isci(nin)?)';
const PAY = '((pay|wage|compensation)?rate|rateofpay|pay|wages?|salary|compensation)';
const PER_HOUR = `hourly${PAY}?|${PAY}(per)?(hour|hr|h)|perhour|saat(lik|basi(na)?)?(brut)?ucreti?|ucret(saat|saatlik)`;
const titled = (words: string): RegExp => new RegExp(`^${WHOSE}?(${words})$`);

/** Each matches a title's words, run together. */
const TITLES: Record<Exclude<StaffColumn, 'ignored'>, RegExp> = {
  displayName: titled(
    `(full|display)?names?|name(and)?surname|adi?(ve)?soyadi?|isim(soyisim)?|${WHOSE}`,
  ),
  firstName: titled('(first|given|fore)names?|adi?'),
  surname: titled('(last|family|sur)name|soyadi?|soyisim'),
  email: titled('(work|is)?(e?mail|eposta(si)?)(address|adresi?|id)?'),
  hourlyRate: titled(`(gross|brut)?(${PER_HOUR}|(pay)?rate)(tl|try|usd|eur|gbp|cad|aud)?`),
  payrollId: titled(
    `(payroll|personnel|bordro|sicil|${WHOSE})(id|no|nr|num|number|code|ref|numarasi|kodu)(no|number)?|sicil`,
  ),
  payUnit: titled(
    `${PAY}(type|unit|basis|per)|(paid)?per|(hourly|salary|salaried)(or)?(hourly|salary|salaried)|(ucret|maas)(tipi|turu|birimi|sekli)`,
  ),
  payFrequency: titled(
    `${PAY}(frequency|period|schedule|interval)|(ucret|odeme)(periyodu|sikligi|donemi)`,
  ),
};

/** They count only where no plainer title does. */
const VAGUE_TITLES: Partial<typeof TITLES> = {
  hourlyRate: titled('(wage|compensation)rate|rateofpay'),
  payrollId: titled('(file|works|badge|clock)(id|no|number)'),
};

/** It may be for any span of time, so it is a rate only beside a column of units. */
const ANY_PAY = titled(`(base|gross|brut)?(${PAY}|ucreti?|maasi?)(amount)?|amount`);

/** Words that leave a title's meaning as it is. Any other, as in "Overtime rate", changes it. */
const NEUTRAL =
  /^(legal|official|base|basic|regular|standard|normal|current|primary|main|work|company|business|payroll|gross|amount|s|temel|brut|guncel|kurumsal|sirket|tutari)$/;
const SECOND_BEST = /^(preferred|personal|private|home|kisisel)$/;

interface Guess {
  column: StaffColumn;
  /** 0 for the plainest titles. */
  doubt: number;
}

const LAST_RESORT_RATE: Guess = { column: 'hourlyRate', doubt: Infinity };

/** Of columns that could hold the same, the one with the plainest title does. */
export function columnsTitled(titles: string[]): StaffColumn[] {
  const plainGuesses = titles.map(guessAt);
  const hasUnits = plainGuesses.some((guess) => guess?.column === 'payUnit');
  const guesses = titles.map(
    (title, index) =>
      plainGuesses[index] ??
      (hasUnits && ANY_PAY.test(wordsOf(title).join('')) ? LAST_RESORT_RATE : undefined),
  );
  const isOutranked = ({ column, doubt }: Guess): boolean =>
    !mayRepeat(column) && guesses.some((other) => other?.column === column && other.doubt < doubt);
  return guesses.map((guess) => (!guess || isOutranked(guess) ? 'ignored' : guess.column));
}

function guessAt(title: string): Guess | undefined {
  const words = wordsOf(
    title
      .normalize('NFKC')
      .replace('#', ' no ')
      .replace(/\/(?= ?salar)/i, ' or ')
      .replace(/\(.*\)|\[.*\]|\d|(?<=\p{Ll})(?=\p{Lu})/gu, ' '),
  );
  const plain = words.filter((word) => !NEUTRAL.test(word));
  const bare = plain.filter((word) => !SECOND_BEST.test(word));
  const readings = [
    columnOf(words, TITLES),
    columnOf(plain, TITLES) ?? columnOf([...plain].reverse(), TITLES),
    columnOf(bare, TITLES) ?? columnOf(bare, VAGUE_TITLES),
  ];
  const doubt = readings.findIndex(Boolean);
  const column = readings[doubt];
  // "Rate (per day)" is refused row by row, unless the list has an hourly rate as well.
  const isOtherRate = column === 'hourlyRate' && unitsIn(title).some((unit) => unit !== 'hour');
  return isOtherRate ? LAST_RESORT_RATE : column && { column, doubt };
}

function columnOf(words: string[], titles: Partial<typeof TITLES>): StaffColumn | undefined {
  const letters = words.join('').replace(/[^a-z]/g, '');
  return Object.entries(titles).find(([, title]) => title.test(letters))?.[0] as
    StaffColumn | undefined;
}
