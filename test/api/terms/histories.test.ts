import { addDays, datesIn, THE_START } from '@attendance/domain/calendar';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';

const server = await serverForFile();
const TODAY = '2026-03-17';
const RANGE = { from: '2026-03-13', to: '2026-03-22' };
const DATES = datesIn(RANGE);

// Every entry carries a number of its own, which shows on each day that it governs.
const blockOf = (mark) => ({ start: `09:${mark}`, end: '17:00' });
const weekOf = (mark) => weekOfHours(blockOf(mark), [0, 1, 2, 3, 4, 5, 6]);
const markOfBlocks = (blocks) => blocks?.[0] && Number(blocks[0].start.slice(3));
const markOfDay = ({ scheduledMinutes }) => (scheduledMinutes ? 480 - scheduledMinutes : undefined);
const markOfRules = ([rule]) =>
  rule?.kind === 'daily' ? Math.round(rule.mult * 100) - 100 : undefined;

const hoursOf = ({ call }, memberId?) => ({
  put: (dates, mark) =>
    memberId
      ? call('setMemberSchedule', {
          params: { id: memberId },
          body: { ...dates, days: weekOf(mark) },
        })
      : call('setSchedule', { body: { ...dates, days: weekOf(mark) } }),
  remove: (from) => call('removeSchedule', { params: { from }, query: { memberId } }),
  list: async () => (await call('listSchedules', { query: { memberId } })).items,
  ofEntry: ({ days }) => markOfBlocks(days),
  ofDay: markOfDay,
  firstCoversAll: !memberId,
});

const KINDS = {
  rates: ({ call }, id) => ({
    put: (dates, mark) =>
      call('setRate', { params: { id }, body: { ...dates, hourlyRate: `${mark}` } }),
    remove: (from) => call('removeRate', { params: { id, from } }),
    list: async () => (await call('listRates', { params: { id } })).items,
    ofEntry: ({ hourlyRate }) => Number(hourlyRate),
    ofDay: ({ hourlyRate }) => Number(hourlyRate) || undefined,
    firstCoversAll: true,
  }),
  "the company's hours": (manager) => hoursOf(manager),
  "a member's hours": hoursOf,
  rules: ({ call }) => ({
    put: (dates, mark) =>
      call('setPayRules', {
        body: { ...dates, rules: [{ kind: 'daily', afterMinutes: 0, mult: `1.${mark}` }] },
      }),
    remove: (from) => call('removePayRules', { params: { from } }),
    list: async () => (await call('listPayRules')).items,
    ofEntry: ({ rules }) => markOfRules(rules),
    ofDay: ({ lines }) => markOfRules(lines.map(({ rule }) => rule)),
  }),
  async "a pattern's days"({ call }, memberId) {
    const params = await call('createPattern', { body: { name: 'Hat', days: [[blockOf(10)]] } });
    await call('assignPattern', { params, body: { memberIds: [memberId], from: RANGE.from } });
    return {
      put: (dates, mark) =>
        call('updatePattern', { params, body: { ...dates, days: [[blockOf(mark)]] } }),
      remove: (from) => call('removePatternEdit', { params: { ...params, from } }),
      list: async () => (await call('listPatterns')).items[0].history,
      ofEntry: ({ days }) => markOfBlocks(days[0]),
      ofDay: markOfDay,
      earliest: TODAY,
    };
  },
};

const edits = fc.array(
  fc.record({
    action: fc.constantFrom('add', 'add', 'add undated', 'correct', 'move', 'remove'),
    date: fc.constantFrom(...DATES.slice(1)),
    pick: fc.nat(),
  }),
  { minLength: 12, maxLength: 12 },
);

async function openWithShiftEachDay() {
  const workplace = await openPaidWorkplace(server, { days: null, hourlyRate: null });
  const now = server.clock.iso();
  server.clock.set(`${addDays(RANGE.to, 1)}T09:00:00Z`);
  for (const date of DATES)
    await workplace.addShift(`${date.slice(5)}T10:00`, `${date.slice(5)}T11:00`);
  server.clock.set(now);
  return workplace;
}

it.each(Object.keys(KINDS))(
  'gives each day what was asked for and is listed, after any edits of %s',
  async (name) => {
    const property = fc.asyncProperty(edits, async (series) => {
      const {
        manager,
        employee: { memberId },
      } = await openWithShiftEachDay();
      const kind = await KINDS[name](
        { call: (route, input) => manager.call(route, input) },
        memberId,
      );
      const { earliest = DATES[0] } = kind;
      const asked = new Map<string, unknown>(
        (await kind.list()).map((entry) => [entry.from, kind.ofEntry(entry)]),
      );

      for (const [index, { action, date, pick }] of series.entries()) {
        const mark = 11 + index;
        const dates = [...asked.keys()].sort();
        const dated = dates.filter((from) => from >= earliest);
        const chosen = dated[pick % dated.length];
        const usual = kind.firstCoversAll && asked.size === 0 ? THE_START : TODAY;
        const from = action === 'add undated' || date < earliest ? usual : date;
        if (action === 'correct' && chosen) {
          await kind.put({ from: chosen }, mark);
          asked.set(chosen, mark);
        } else if (action === 'remove' && chosen) {
          await kind.remove(chosen);
          asked.delete(chosen);
        } else {
          const replaces = action === 'move' ? chosen : undefined;
          await kind.put(action === 'add undated' ? {} : { from, replaces }, mark);
          // A change never reprices the days before it.
          if (kind.firstCoversAll && dates[0] && (from < dates[0] || replaces === dates[0]))
            asked.set(THE_START, asked.get(dates[0]));
          asked.delete(replaces);
          asked.set(from, mark);
        }

        const listed = await kind.list();
        expect(new Map(listed.map((entry) => [entry.from, kind.ofEntry(entry)]))).toEqual(asked);
        const { days } = await manager.call('getTimesheet', { query: { ...RANGE, memberId } });
        const entries = DATES.map((day) =>
          listed.find((entry) => entry.from <= day || entry.coversEarlier),
        );
        expect(days.map(kind.ofDay)).toEqual(entries.map((entry) => entry && kind.ofEntry(entry)));
      }
    });
    await fc.assert(property, { seed: 20260317, numRuns: 5, unbiased: true, endOnFailure: true });
  },
);
