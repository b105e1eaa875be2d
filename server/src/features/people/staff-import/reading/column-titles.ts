import { mayRepeat, type StaffColumn } from '@attendance/contract';
import { wordsOf } from '../words';
import { unitsIn } from './pay-units';

const WHOSE =
  '(emp|ee|employees?|staff|worker|associate|(team|staff)?member|calisan(in)?|personel(in)?|isci(nin)?)';
const PAY = '((pay|wage|compensation)?rate|rateofpay|pay|wages?|salary|compensation)';
const PER_HOUR = `hourly${PAY}?|${PAY}(per)?(hour|hr|h)|perhour|saat(lik|basi(na)?)?(brut)?ucreti?|ucret(saat|saatlik)`;
const PER_MONTH = `monthly(gross)?${PAY}|${PAY}(per|a)?month(ly)?|aylik(brut)?(ucreti?|maasi?)|maasi?`;
const CURRENCY = '(tl|try|usd|eur|gbp|cad|aud)?';

const titled = (words: string): RegExp => new RegExp(`^${WHOSE}?(${words})$`);

/** Each matches a title's words, run together. */
const TITLES: Record<Exclude<StaffColumn, 'balance' | 'ignored'>, RegExp> = {
  displayName: titled(
    `(full|display)?names?|name(and)?surname|adi?(ve)?soyadi?|isim(soyisim)?|${WHOSE}`,
  ),
  firstName: titled('(first|given|fore)names?|adi?'),
  surname: titled('(last|family|sur)name|soyadi?|soyisim'),
  email: titled('(work|is)?(e?mail|eposta(si)?)(address|adresi?|id)?'),
  hourlyRate: titled(`(gross|brut)?(${PER_HOUR}|(pay)?rate)${CURRENCY}`),
  monthlySalary: titled(`(gross|brut)?(${PER_MONTH})${CURRENCY}`),
  monthlyHours: titled(
    'monthly(working|contract(ed)?)?hours|hours(per|a)?month|aylik(calisma)?saati?',
  ),
  payrollId: titled(
    `(payroll|personnel|bordro|sicil|${WHOSE})(id|no|nr|num|number|code|ref|numarasi|kodu)(no|number)?|sicil`,
  ),
  team: titled('(team|crew)(name)?|(ekip|takim)(adi)?|ekibi|takimi'),
  hiredOn: titled(
    '(employment)?(hire|hiring|start(ing)?|join(ing|ed)?)date|date(of)?(hire|hired|joining|joined|started|employment)|(hired|started|joined)(on)?|employedsince|(ise)?(giris|baslama|baslangic)tarihi|ise(giris|baslama)',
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
  team: titled('(department|dept)(name)?|(departman|bolum)(adi|i|u)?'),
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
  const has = (column: StaffColumn): boolean =>
    plainGuesses.some((guess) => guess?.column === column);
  const guesses = titles.map((title, index) => {
    const guess = plainGuesses[index];
    // Beside a column of units, "Maaş" may hold hourly rates too, unless they have their own.
    const isOpen = !guess || (guess.column === 'monthlySalary' && !has('hourlyRate'));
    return isOpen && has('payUnit') && ANY_PAY.test(wordsOf(title).join(''))
      ? LAST_RESORT_RATE
      : guess;
  });
  const isOutranked = ({ column, doubt }: Guess): boolean =>
    !mayRepeat(column) && guesses.some((other) => other?.column === column && other.doubt < doubt);
  return guesses.map((guess) => (!guess || isOutranked(guess) ? 'ignored' : guess.column));
}

/** Such as "Department": it is taken for the team only in a company that has teams. */
export function onlyHintsAtTeam(title: string): boolean {
  return !wordsOf(title).some((word) => /team|crew|eki[pb]|takim/.test(word));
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
  const spans = unitsIn(title).filter((unit) => unit !== 'salary');
  // Only its brackets tell "Salary (monthly)" from "Salary (annual)", or "Maaş" from "Maaş (net)".
  const isGrossMonthly = spans.every((unit) => unit === 'month') && !wordsOf(title).includes('net');
  if (column === 'monthlySalary' && !isGrossMonthly) return undefined;
  if (!column && isGrossMonthly && spans.length > 0 && ANY_PAY.test(words.join('')))
    return { column: 'monthlySalary', doubt: 1 };
  // "Rate (per day)" is refused row by row, unless the list has an hourly rate as well.
  const isOtherRate = column === 'hourlyRate' && unitsIn(title).some((unit) => unit !== 'hour');
  return isOtherRate ? LAST_RESORT_RATE : column && { column, doubt };
}

function columnOf(words: string[], titles: Partial<typeof TITLES>): StaffColumn | undefined {
  const letters = words.join('').replace(/[^a-z]/g, '');
  return Object.entries(titles).find(([, title]) => title.test(letters))?.[0] as
    StaffColumn | undefined;
}
