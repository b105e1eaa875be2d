import { routes, type Route } from '@attendance/contract';
import type { FastifyRequest } from 'fastify';
import { askAfterTask, taskKeyOf } from '../features/identity/tasks';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { admitCaller, tokenIn } from './admit-caller';
import type { Answer } from './answer';
import { progressAnswerOf } from './answer-later';
import { changesRecords } from './gated-work';

/** How a task is going, and then the answer that its request would have had. */
export async function getTask(
  services: Services,
  { params, headers }: FastifyRequest,
): Promise<Answer> {
  const { id: address } = params as { id: string };
  const task = await askAfterTask(services.db, taskKeyOf(address, tokenIn(headers.authorization)));
  if (!task) throw new Refusal('not_found');
  // A write, such as deleting the company, may itself have ended its caller's right to make it.
  const route: Route = routes[task.route];
  if (!changesRecords(route)) await admitCaller(services, route.access, headers.authorization);
  return task.answer ?? progressAnswerOf(address, task.progress);
}
