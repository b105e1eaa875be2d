import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { startServerProcess } from '../../dev/server-process';
import { shiftHistory, shifts } from '../../server/src/db';
import { startTestServer } from '../support/test-server';
import { openWorkplace } from '../support/workplace';

const CREW_SIZE = 8;

/** A company with a crew, set up through an in-process server, for real server processes to serve. */
export async function openSite({ databaseUrl, openedMsAgo = 0, ...details } = {}) {
  const office = await startTestServer({ databaseUrl });
  onTestFinished(() => office.close());
  office.clock.advance(-openedMsAgo);
  const workplace = await openWorkplace(office, details);
  await workplace.manager.call('updateCompany', {
    body: { qrMode: 'static', allowQrWithoutLocation: true },
  });
  const qrPayload = await workplace.currentQr();
  const crew = await Promise.all(
    Array.from({ length: CREW_SIZE }, (_, index) => workplace.hire(`Worker ${index}`)),
  );
  const scan = () => ({
    body: { id: randomUUID(), at: new Date().toISOString(), method: 'qr', qrPayload },
  });

  async function startServer(settings = {}, nodeArguments?) {
    const server = await startServerProcess(
      { DATABASE_URL: office.databaseUrl, ...settings },
      nodeArguments,
    );
    onTestFinished(() => server.stop().then());
    return { ...server, as: ({ token }) => new ApiCaller(server.url, token) };
  }

  /** The crew clocks in and out without pause, and sends each punch again until it is answered, as phones do. */
  function keepPunching(servers) {
    const acknowledged = [];
    const statuses = new Set();
    let turn = 0;
    let lastAnswerAt = performance.now();
    let longestPause = 0;
    let rest;
    let phase = 'running';
    onTestFinished(() => void (phase = 'abandoned'));

    async function deliver(person, route) {
      const input = scan();
      while (phase !== 'abandoned') {
        const reply = await servers[turn++ % servers.length]
          .as(person)
          .send(route, input)
          .catch(() => null);
        const shift = await reply?.json().catch(() => null);
        if (reply) statuses.add(reply.status);
        if (reply?.ok && shift) {
          longestPause = Math.max(longestPause, performance.now() - lastAnswerAt);
          lastAnswerAt = performance.now();
          return acknowledged.push(shift);
        }
        await sleep(25);
      }
    }

    const workers = crew.map(async (person) => {
      while (phase === 'running') {
        await rest;
        await deliver(person, 'startShift');
        await deliver(person, 'endShift');
      }
    });

    return {
      statuses,
      /** The longest time with no punch acknowledged, since this was last asked. */
      takeLongestPause() {
        const pause = Math.round(longestPause);
        longestPause = 0;
        return pause;
      },
      whileResting: (work) => (rest = work()),
      async goesOn() {
        const target = acknowledged.length + 5 * CREW_SIZE;
        await expect.poll(() => acknowledged.length).toBeGreaterThan(target);
      },
      async expectEachPunchOnce() {
        phase = 'finishing';
        await Promise.all(workers);
        const told = acknowledged
          .filter((shift) => shift.endAt)
          .map(({ id, startAt, endAt }) => [id, Date.parse(startAt), Date.parse(endAt)].join());
        const stored = (await office.db.select().from(shifts)).map(({ id, startAt, endAt }) =>
          [id, startAt, endAt].join(),
        );
        expect(new Set(stored)).toEqual(new Set(told));
        expect(await office.db.$count(shiftHistory)).toBe(acknowledged.length);
        expect([...statuses].filter((status) => status !== 200 && status !== 503)).toEqual([]);
      },
    };
  }

  return { office, workplace, crew, scan, startServer, keepPunching };
}
