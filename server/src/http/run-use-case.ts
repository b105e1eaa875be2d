import { buffer } from 'node:stream/consumers';
import {
  REPEAT_HEADER,
  routes,
  type Access,
  type Route,
  type RouteName,
} from '@attendance/contract';
import type { FastifyReply } from 'fastify';
import { hasRole, type Callers } from '../callers';
import type { AnyUseCase } from '../feature';
import { unpack } from '../files/spool';
import type { Services } from '../services';
import { uploadOf } from './accept-bodies';
import { admitAgain, standingOf } from './admit-caller';
import { answerOf, type Answer } from './answer';
import type { Answerer } from './answer-later';
import { chooseLane, gateOwnerOf } from './choose-lane';
import { confineCaller } from './confine-caller';
import type { StartWork } from './gated-work';
import { parseInput } from './parse-input';

export interface Pipeline {
  services: Services;
  startWork: StartWork;
  answerer: Answerer;
}

/** Validates an admitted call, and runs its use case: at once, or when the gate lets it. */
export async function runUseCase(
  { services, startWork, answerer }: Pipeline,
  name: RouteName,
  answerCall: AnyUseCase,
  reply: FastifyReply,
): Promise<Answer> {
  const { request, log } = reply;
  const route: Route = routes[name];
  const admitted = request.getDecorator<Callers[Access]>('caller');
  const upload = uploadOf(request);
  let ended: Promise<unknown> = Promise.resolve();
  try {
    const input = parseInput(route, request);
    const work = async (given: Services, caller: Callers[Access]): Promise<Answer> => {
      const member = hasRole(caller)
        ? await confineCaller(given.db, caller, route, input)
        : undefined;
      const body = route.upload && upload ? await buffer(unpack(upload)) : input.body;
      const call = { ...input, body, caller: member ?? caller };
      const answer = await answerOf(route, await answerCall(given, call), member);
      if (input.write?.isRepeat) answer.headers[REPEAT_HEADER] = 'true';
      return answer;
    };

    const owner = gateOwnerOf(route, admitted);
    if (!admitted || !owner) return await work(services, admitted);
    const size = { query: input.query, uploadSize: upload?.size };
    const lane = await chooseLane(services.db, route, admitted, size);
    const bodyBytes = JSON.stringify(request.body ?? '').length;
    const standing = standingOf(admitted);
    const { authorization } = request.headers;
    const inTurn = async (given: Services): Promise<Answer> =>
      work(given, await admitAgain(services, route.access, authorization, standing));
    const gated = startWork({ route, owner, lane, bodyBytes, log, work: inTurn });
    ended = gated.answer;
    return await answerer.answer(name, standing, gated, reply);
  } finally {
    if (upload) void ended.then(() => upload.packed.destroy());
  }
}
