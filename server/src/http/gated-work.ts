import type { Route, TaskProgress } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import type { FastifyBaseLogger } from 'fastify';
import { Counter, Gauge, type Registry } from 'prom-client';
import { gateOf, type LaneName } from '../pacing/gate';
import { rationDatabase } from '../pacing/ration-database';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { Answer } from './answer';
import { CLIENT_LEFT } from './observe-requests';
import { problemAnswerOf } from './send-problem';

/** Answers wait on the disk for their readers, and one company must not fill it. */
const MAX_UNREAD_ANSWERS = 32;
/** What a waiting request holds besides its body: its connection and headers. */
const REQUEST_BYTES = 16 * 1024;

export interface GatedWork {
  route: Route;
  progress: TaskProgress;
  /** It never rejects. */
  answer: Promise<Answer>;
  /** Ends it at its next query and rolls it back, unless it is a write that has begun to commit. */
  stop(): void;
}

interface WorkOrder {
  route: Route;
  owner: string;
  lane: LaneName;
  bodyBytes: number;
  log: FastifyBaseLogger;
  work(services: Services): Promise<Answer>;
}

export type StartWork = (order: WorkOrder) => GatedWork;

export const changesRecords = ({ audit, download }: Route): boolean =>
  typeof audit === 'string' && !download;

export function createWorkStarter(services: Services, metrics: Registry): StartWork {
  const gate = gateOf(services);
  const stopped = observeGate(gate, metrics);
  const unread = new Map<Answer, string>();

  function assertAnswersRead(owner: string): void {
    if ([...unread.values()].filter((other) => other === owner).length >= MAX_UNREAD_ANSWERS)
      throw new Refusal('rate_limited', { retryAfterMs: 10 * SECOND });
  }

  return ({ route, owner, lane, bodyBytes, log, work }) => {
    const began = performance.now();
    const progress: TaskProgress = { state: 'waiting', records: 0 };
    const stopping = new AbortController();
    const { signal } = stopping;
    let mustFinish = false;

    async function run(): Promise<Answer> {
      assertAnswersRead(owner);
      progress.state = 'running';
      const db = rationDatabase(services.db, {
        owner,
        checkIn: () => mustFinish || signal.throwIfAborted(),
        onCommit: () => (mustFinish = route.method !== 'GET'),
        onRecords: (count) => (progress.records += count),
      });
      const answer = await work({ ...services, db, shared: services });
      if (typeof answer.body === 'object') {
        unread.set(answer, owner);
        answer.body.packed.once('close', () => unread.delete(answer));
      }
      return answer;
    }

    function explain(error: unknown): Answer {
      if (!signal.aborted || mustFinish) return problemAnswerOf(error, log);
      const labels = { method: route.method, route: route.path };
      stopped.inc(labels);
      const ms = Math.round(performance.now() - began);
      log.warn({ ...labels, ...progress, ms }, 'Work was stopped, because its client had left');
      return { status: CLIENT_LEFT, headers: {} };
    }

    const answer = gate[lane]
      .run({ owner, bytes: bodyBytes + REQUEST_BYTES, signal }, run)
      .catch(explain);
    return { route, progress, answer, stop: () => stopping.abort() };
  };
}

function observeGate(gate: ReturnType<typeof gateOf>, metrics: Registry): Counter {
  metrics.registerMetric(
    new Gauge({
      name: 'gate_work',
      help: 'Work that grows with a company or a file, by whether it has had its turn',
      labelNames: ['lane', 'state'],
      registers: [],
      collect() {
        for (const [name, lane] of Object.entries(gate))
          for (const state of ['waiting', 'running'] as const)
            this.set({ lane: name, state }, lane[state]);
      },
    }),
  );
  return new Counter({
    name: 'gate_stopped_total',
    help: 'Work that was stopped because its client had left',
    labelNames: ['method', 'route'],
    registers: [metrics],
  });
}
