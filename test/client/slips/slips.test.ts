import { datesIn } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';
import { kioskUser, phoneUser } from './devices';
import { reviewTogether } from './managers';
import { diceOf, instantOn, MARCH, planMonth, SLIPS, STAFF } from './plan-month';
import { UNDETECTABLE } from './undetectable';
import { wrongDaysOf } from './wrong-days';

const server = await serverForFile();
const SEEDS = (process.env.MONTH_SEEDS ?? '8').split(',').map(Number);

async function openCompany(dice) {
  server.clock.set(instantOn('2026-02-27', '09:00'));
  const workplace = await openWorkplace(server);
  const { manager, employee: deputy, hire, currentQr } = workplace;
  await manager.call('updateCompany', {
    body: { qrMode: 'static', allowQrWithoutLocation: true, allowBreaks: true },
  });
  await manager.call('updateMember', {
    params: { id: deputy.memberId },
    body: { role: 'manager' },
  });
  const site = { ...workplace, poster: await currentQr() };

  const people = [];
  for (const habits of STAFF) {
    const account = await hire(habits.name);
    if (!habits.isUnscheduled)
      await manager.call('setMemberSchedule', {
        params: { id: account.memberId },
        body: { from: MARCH.from, days: habits.hours },
      });
    const days = planMonth(habits, dice);
    const person = { ...habits, account, days, worked: days.flatMap(({ worked }) => worked) };
    const device = await (habits.usesKiosk ? kioskUser : phoneUser)(server, site, person, dice);
    people.push({ ...person, device });
  }
  return { managers: [manager, deputy], people };
}

async function liveThroughMarch({ managers, people }, dice) {
  const reviews = [];
  const events = [
    ...people.flatMap(({ days, device }) =>
      days.flatMap(({ steps }) => steps.map(({ at, does }) => ({ at, happen: device[does] }))),
    ),
    ...datesIn(MARCH)
      .filter((_, index) => index % 4 === 2 && index < 28)
      .map((date) => ({
        at: instantOn(date, '10:30'),
        happen: async () => reviews.push(await reviewTogether(managers.reverse(), people, dice)),
      })),
  ];
  for (const { at, happen } of events.sort((a, b) => a.at - b.at)) {
    server.clock.set(at);
    await happen();
  }
  server.clock.set(instantOn('2026-04-02', '12:00'));
  return reviews;
}

it.for(SEEDS)(
  'shows every day of a messy month that is paid wrongly (seed %i)',
  { timeout: 300_000 },
  async (seed, { annotate }) => {
    const dice = diceOf(seed);
    const company = await openCompany(dice);
    const reviews = await liveThroughMarch(company, dice);
    const wrong = [];
    for (const person of company.people) {
      wrong.push(...(await wrongDaysOf(person, company.managers[0])));
      await person.device.switchOff();
    }

    const days = company.people.flatMap((person) => person.days);
    const counts = {};
    for (const { shows = 'unseen' } of wrong) counts[shows] = (counts[shows] ?? 0) + 1;
    await annotate(`Wrong days, of ${days.length} worked: ${JSON.stringify(counts)}`);
    expect(wrong.filter(({ shows }) => !shows).map(({ story }) => story)).toEqual([]);

    if (process.env.MONTH_SEEDS) return;
    // The usual month must have met all the trouble that it is here for.
    expect(new Set(days.flatMap(({ slips }) => slips))).toEqual(new Set(Object.keys(SLIPS)));
    expect(reviews.filter(({ stale }) => stale > 0).length).toBeGreaterThan(3);
    expect(new Set(Object.keys(counts))).toEqual(
      new Set(['in Review', 'on Today', 'late, early or absent', ...Object.keys(UNDETECTABLE)]),
    );
  },
);
