import {
  APP_VERSION_HEADER,
  COMPANY_HEADER,
  GENERAL_PROBLEMS,
  isLong,
  readReply,
  REFUSAL_STATUS,
  REPEAT_HEADER,
  ROLE_HEADER,
  routes,
  SERVER_TIME_HEADER,
  toHttpRequest,
  type AnyInput,
  type HttpRequest,
  type Problem,
  type ProblemCode,
  type Route,
  type RouteName,
} from '@attendance/contract';
import { MINUTE, SECOND } from '@attendance/domain/calendar';
import type { SendingDevice, Signal } from '../device/ports';
import { ApiError, type FailureCode } from './api-error';
import { followTask, type Exchanged, type TaskUnderWay } from './follow-task';
import type { ServerClock } from './server-clock';
import { createStore } from './store';

export type ConnectionState = 'online' | 'offline' | 'update_required';

export interface Connection {
  state: Signal<ConnectionState>;
  /** The caller's role as each reply gives it. A refusal to admit them gives none. */
  admitted: Signal<{ role: string | null }>;
  /** Calls that the server is still working on. */
  tasks: Signal<readonly TaskUnderWay[]>;
  /** Rejects only with an `ApiError`. */
  send(
    name: RouteName,
    input: unknown,
    token: string | undefined,
    companyId?: string,
  ): Promise<unknown>;
}

const ACCEPTED = 202;
const TIME_LIMIT = 10 * SECOND;
const LONG_TIME_LIMIT = 10 * MINUTE;
const STATE_AFTER: Partial<Record<FailureCode, ConnectionState>> = {
  unreachable: 'offline',
  update_required: 'update_required',
};

export function createConnection(device: SendingDevice, clock: ServerClock): Connection {
  const state = createStore<ConnectionState>('online');
  const admitted = createStore<{ role: string | null }>({ role: null });
  const tasks = createStore<readonly TaskUnderWay[]>([]);
  const followNetwork = (): void => state.set(device.online.get() ? 'online' : 'offline');
  followNetwork();
  device.online.subscribe(followNetwork);

  async function exchange(
    route: Route,
    { path, ...request }: HttpRequest,
    isEdited: boolean,
  ): Promise<Exchanged> {
    const attempt = new AbortController();
    const timer = setTimeout(() => attempt.abort(), isLong(route) ? LONG_TIME_LIMIT : TIME_LIMIT);
    try {
      const response = await device.fetch(device.apiUrl + path, {
        ...request,
        headers: { ...request.headers, [APP_VERSION_HEADER]: device.appVersion },
        signal: attempt.signal,
      });
      return await read(route, response, isEdited);
    } finally {
      clearTimeout(timer);
    }
  }

  async function read(route: Route, response: Response, isEdited: boolean): Promise<Exchanged> {
    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    if (!serverTime) {
      // A proxy has a limit of its own on uploads, and would refuse this one every time.
      if (response.status === GENERAL_PROBLEMS.too_large)
        throw new ApiError('too_large', response.status);
      throw new Error('Something other than the API answered');
    }
    clock.adjustTo(serverTime);
    const role = response.headers.get(ROLE_HEADER);
    if (role || response.status === GENERAL_PROBLEMS.forbidden) admitted.set({ role });
    if (response.headers.has(REPEAT_HEADER) && isEdited)
      throw new ApiError('saved_earlier', REFUSAL_STATUS);
    if (response.status === ACCEPTED)
      return {
        later: { path: response.headers.get('location') ?? '', ...(await response.json()) },
      };
    if (response.ok) return { reply: await readReply(route, response) };

    const { code, errors }: Problem = await response.json();
    throw new ApiError(
      code as ProblemCode,
      response.status,
      errors,
      Number(response.headers.get('retry-after')) * SECOND,
    );
  }

  return {
    state,
    admitted,
    tasks,
    async send(name, input, token, companyId) {
      const route: Route = routes[name];
      const request = toHttpRequest(route, input as AnyInput, token);
      const { authorization = '' } = request.headers;
      const { isEdited = false }: { isEdited?: boolean } = input ?? {};
      request.headers.prefer = 'respond-async';
      if (companyId) request.headers[COMPANY_HEADER] = companyId;
      const hadNetwork = device.online.get();
      // A reply that was already on its way does not undo the loss of the network.
      const stateOnReply = (): ConnectionState =>
        hadNetwork && !device.online.get() ? 'offline' : 'online';
      try {
        const reply = await followTask(
          tasks,
          route,
          await exchange(route, request, isEdited),
          (path) => exchange(route, { method: 'GET', path, headers: { authorization } }, isEdited),
        );
        state.set(stateOnReply());
        return reply;
      } catch (error) {
        const failure = error instanceof ApiError ? error : new ApiError('unreachable');
        state.set(STATE_AFTER[failure.code] ?? stateOnReply());
        throw failure;
      }
    },
  };
}
