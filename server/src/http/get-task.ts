import { routes, type Route } from '@attendance/contract';
import type { FastifyRequest } from 'fastify';
import { askAfterTask, taskKeyOf } from '../features/identity/tasks';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { admitAgain, tokenIn } from './admit-caller';
import type { Answer } from './answer';
import { progressAnswerOf } from './answer-later';

/** How a task is going, and then the answer that its request would have had. */
export async function getTask(
  services: Services,
  { params, headers }: FastifyRequest,
): Promise<Answer> {
  const { id: address } = params as { id: string };
  const task = await askAfterTask(services.db, taskKeyOf(address, tokenIn(headers.authorization)));
  if (!task) throw new Refusal('not_found');
  const route: Route = routes[task.route];
  // A write with no reply, such as deleting the company, may itself have ended its caller's rights.
  if (route.reply ?? route.download)
    await admitAgain(services, route.access, headers.authorization, address.split('.').at(-1));
  return task.answer ?? progressAnswerOf(address, task.progress);
}
