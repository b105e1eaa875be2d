import { datesIn, HOUR, MINUTE, type Span } from '@attendance/domain/calendar';
import fc from 'fast-check';
import { NINE_TO_FIVE, weekOfHours } from '../../support/working-hours';

export const MARCH = { from: '2026-03-01', to: '2026-03-31' };

export const instantOn = (date: string, time: string) => Date.parse(`${date}T${time}+03:00`);

/** `hours` are when they really come. The company knows them unless `isUnscheduled`. */
export const STAFF = [
  { name: 'Day', hours: weekOfHours() },
  { name: 'Night', hours: weekOfHours({ start: '22:00', end: '06:00' }, [1, 2, 4, 5]) },
  {
    name: 'Evening then morning',
    hours: [
      ...weekOfHours({ start: '18:00', end: '22:00' }, [1, 4]),
      ...weekOfHours(NINE_TO_FIVE, [2, 5]),
    ],
    hasNoLocation: true,
  },
  { name: 'Casual', hours: weekOfHours(NINE_TO_FIVE, [2, 3, 6]), isUnscheduled: true },
  { name: 'Kiosk', hours: weekOfHours(), usesKiosk: true },
];

/** How often each happens in a working day. Several may meet in one. */
export const SLIPS = {
  forgets_start: 0.1,
  starts_late: 0.08,
  forgets_break: 0.08,
  forgets_return: 0.1,
  returns_late: 0.08,
  forgets_end: 0.15,
  ends_late: 0.08,
  dead_phone: 0.1,
  false_exit: 0.15,
  lost_replies: 0.15,
  no_network: 0.15,
};

/** The same seed gives the same month. */
export function diceOf(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 10_000 });
  const roll = () => rolls.pop()! / 10_000;
  return {
    chance: (odds: number) => roll() < odds,
    minutes: (least: number, most: number) => Math.round(least + roll() * (most - least)) * MINUTE,
  };
}

export type Dice = ReturnType<typeof diceOf>;
export type WorkingDay = ReturnType<typeof planDay>;

export function planMonth(person, dice: Dice) {
  return datesIn({ from: MARCH.from, to: '2026-03-30' }).flatMap((date) => {
    const block = person.hours.find(({ weekday }) => weekday === new Date(date).getUTCDay());
    if (!block) return [];
    const startAt = instantOn(date, block.start);
    const endAt = instantOn(date, block.end) + (block.end < block.start ? 24 * HOUR : 0);
    return planDay(person, date, { startAt, endAt }, dice);
  });
}

/** What was truly worked, and what the person and their device did about it. */
function planDay(person, date: string, block: Span, { chance, minutes }: Dice) {
  const cameAt = block.startAt - minutes(1, 10);
  const doneAt = block.endAt + (chance(0.3) ? minutes(45, 180) : minutes(1, 10));
  const pausedAt = block.startAt + minutes(170, 200);
  const backAt = pausedAt + minutes(40, 60);
  const takesBreak = block.endAt - block.startAt > 6 * HOUR && chance(0.6);
  const worked: Span[] = takesBreak
    ? [
        { startAt: cameAt, endAt: pausedAt },
        { startAt: backAt, endAt: doneAt },
      ]
    : [{ startAt: cameAt, endAt: doneAt }];

  const cannotHappen = [
    ...(takesBreak ? [] : ['forgets_break', 'forgets_return', 'returns_late']),
    ...(person.usesKiosk ? ['dead_phone', 'false_exit'] : []),
    ...(person.hasNoLocation ? ['false_exit'] : []),
  ];
  const slips = Object.keys(SLIPS).filter(
    (slip) => chance(SLIPS[slip]) && !cannotHappen.includes(slip),
  );
  const has = (slip: keyof typeof SLIPS) => slips.includes(slip);
  const someTime = () => cameAt + minutes(-20, (doneAt - cameAt) / MINUTE - 5);
  const leftAt = doneAt + (has('ends_late') ? minutes(45, 180) : 0);
  const delay = (slip) => (has(slip) ? minutes(45, 150) : 0);
  const diesAt = has('dead_phone') ? someTime() : Infinity;
  const falseExitAt = has('false_exit') ? someTime() : null;

  const punches = [
    !has('forgets_start') && { does: 'arrive', dueAt: cameAt, at: cameAt + delay('starts_late') },
    takesBreak && !has('forgets_break') && { does: 'pause', dueAt: pausedAt, at: pausedAt },
    takesBreak &&
      !has('forgets_return') && {
        does: 'arrive',
        dueAt: backAt,
        at: backAt + delay('returns_late'),
      },
    !has('forgets_end') && { does: 'leave', dueAt: doneAt, at: leftAt },
  ].filter((step) => step && step.at < diesAt);

  const steps = [...punches];
  if (falseExitAt && falseExitAt < diesAt) steps.push({ at: falseExitAt, does: 'driftOut' });
  if (!has('dead_phone')) steps.push({ at: leftAt + 3 * MINUTE, does: 'walkAway' });
  else if (chance(0.5)) steps.push({ at: leftAt + minutes(30, 180), does: 'chargeAtHome' });
  if (has('lost_replies') || has('no_network')) {
    const at = someTime();
    steps.push(
      { at, does: has('no_network') ? 'loseNetwork' : 'loseReplies' },
      { at: at + (chance(0.7) ? minutes(30, 300) : minutes(800, 1000)), does: 'reconnect' },
    );
  }
  return { person, date, block, worked, slips, punches, falseExitAt, leftAt, steps };
}
