import { setTimeout as sleep } from 'node:timers/promises';
import { TASKS_PATH, type RouteName, type TaskProgress } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import {
  endTask,
  openTask,
  reportOnTasks,
  taskKeyOf,
  type TaskKey,
} from '../features/identity/tasks';
import { spool } from '../files/spool';
import { randomToken } from '../lib/secrets';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { tokenIn } from './admit-caller';
import { discardAnswer, type Answer } from './answer';
import { changesRecords, type GatedWork } from './gated-work';
import { CLIENT_LEFT } from './observe-requests';
import { problemAnswerOf } from './send-problem';

const USUAL_WAIT_SECONDS = 2;
const LONGEST_WAIT_SECONDS = 30;

/** How long a caller who sent `Prefer: respond-async` will wait for the answer itself (RFC 7240). */
function patienceOf({ headers }: FastifyRequest): number | undefined {
  const preferences = String(headers.prefer);
  if (!/\brespond-async\b/i.test(preferences)) return undefined;
  const seconds = Number(/\bwait\s*=\s*"?(\d+)/i.exec(preferences)?.[1] ?? USUAL_WAIT_SECONDS);
  return Math.min(seconds, LONGEST_WAIT_SECONDS) * SECOND;
}

export function progressAnswerOf(address: string, progress: TaskProgress): Answer {
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    location: `${TASKS_PATH}/${address}`,
    'preference-applied': 'respond-async',
    'retry-after': '1',
  };
  return { status: 202, headers, body: JSON.stringify(progress) };
}

/** Sees gated work through to its caller: on their connection, or as a task that they ask after. */
export class Answerer {
  private readonly underWay = new Map<string, { work: GatedWork; ended: Promise<void> }>();
  private isReporting = false;

  constructor(private readonly services: Services) {}

  async answer(
    name: RouteName,
    standing: string,
    work: GatedWork,
    reply: FastifyReply,
  ): Promise<Answer> {
    const stop = (): void => {
      work.stop();
      void work.answer.then(discardAnswer);
    };
    if (reply.raw.destroyed) stop();
    reply.raw.once('close', stop);

    const patience = patienceOf(reply.request);
    if (patience === undefined || (await endsWithin(patience, work))) return work.answer;

    // The task's key comes from all of its address, so the standing in it cannot be changed.
    const address = `${randomToken()}.${standing}`;
    const key = taskKeyOf(address, tokenIn(reply.request.headers.authorization));
    try {
      await openTask(this.services.db, key, name);
    } catch {
      // A database that takes no writes can still give a report.
      return work.answer;
    }
    reply.raw.off('close', stop);
    this.underWay.set(key.id, { work, ended: this.keepAnswer(key, work, reply.log) });
    if (!this.isReporting) void this.keepReporting();
    return progressAnswerOf(address, work.progress);
  }

  async drain(): Promise<void> {
    await Promise.all([...this.underWay.values()].map(({ ended }) => ended));
  }

  private async keepAnswer(key: TaskKey, work: GatedWork, log: FastifyBaseLogger): Promise<void> {
    let answer = await work.answer;
    log.info({ route: work.route.path, status: answer.status }, 'A task ended');
    if (answer.status === CLIENT_LEFT) {
      const detail = 'The work was stopped, as nobody asked after it. Send the request again.';
      answer = problemAnswerOf(new Refusal('unavailable', { detail }));
    }
    try {
      const { body = '' } = answer;
      const spooled = typeof body === 'string' ? await spool([body]) : body;
      await endTask(this.services.db, key, { ...answer, body: spooled });
    } catch (error) {
      log.error({ error }, "A task's answer could not be stored");
    }
    this.underWay.delete(key.id);
  }

  /** A write goes on unwatched, since whoever pressed Lock and put the phone away expects it locked. */
  private async keepReporting(): Promise<void> {
    const { db, log } = this.services;
    this.isReporting = true;
    while (this.underWay.size > 0) {
      const progressOf = new Map([...this.underWay].map(([id, { work }]) => [id, work.progress]));
      try {
        for (const id of await reportOnTasks(db, progressOf)) {
          const work = this.underWay.get(id)?.work;
          if (work && !changesRecords(work.route)) work.stop();
        }
      } catch (error) {
        log.error({ error }, 'The progress of tasks could not be stored');
      }
      await sleep(SECOND, undefined, { ref: false });
    }
    this.isReporting = false;
  }
}

function endsWithin(ms: number, { answer }: GatedWork): Promise<boolean> {
  return new Promise((resolve) => {
    if (ms === 0) return resolve(false);
    const timer = setTimeout(resolve, ms, false);
    void answer.then(() => (clearTimeout(timer), resolve(true)));
  });
}
