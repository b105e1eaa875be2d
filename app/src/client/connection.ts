import {
  APP_VERSION_HEADER,
  COMPANY_HEADER,
  GENERAL_PROBLEMS,
  readReply,
  REFUSAL_STATUS,
  REPEAT_HEADER,
  ROLE_HEADER,
  routes,
  SERVER_TIME_HEADER,
  toHttpRequest,
  type AnyInput,
  type Problem,
  type ProblemCode,
  type Route,
  type RouteName,
} from '@attendance/contract';
import { MINUTE, SECOND } from '@attendance/domain/calendar';
import type { Device, Signal } from '../device/ports';
import { ApiError, type FailureCode } from './api-error';
import type { ServerClock } from './server-clock';
import { createStore } from './store';

export type ConnectionState = 'online' | 'offline' | 'update_required';

export interface Connection {
  state: Signal<ConnectionState>;
  /** The caller's role as each reply gives it. A refusal to admit them gives none. */
  admitted: Signal<{ role: string | null }>;
  /** Rejects only with an `ApiError`. */
  send(
    name: RouteName,
    input: unknown,
    token: string | undefined,
    companyId?: string,
  ): Promise<unknown>;
}

const TIME_LIMIT = 10 * SECOND;
const LONG_TIME_LIMIT = 10 * MINUTE;
const STATE_AFTER: Partial<Record<FailureCode, ConnectionState>> = {
  unreachable: 'offline',
  update_required: 'update_required',
};

export function createConnection(device: Device, clock: ServerClock): Connection {
  const state = createStore<ConnectionState>('online');
  const admitted = createStore<{ role: string | null }>({ role: null });
  const followNetwork = (): void => state.set(device.online.get() ? 'online' : 'offline');
  followNetwork();
  device.online.subscribe(followNetwork);

  async function exchange(
    route: Route,
    input: unknown,
    token: string | undefined,
    companyId: string | undefined,
    signal: AbortSignal,
  ): Promise<unknown> {
    const { path, ...request } = toHttpRequest(route, input as AnyInput, token);
    request.headers[APP_VERSION_HEADER] = device.appVersion;
    if (companyId) request.headers[COMPANY_HEADER] = companyId;
    const response = await device.fetch(device.apiUrl + path, { ...request, signal });

    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    if (!serverTime) throw new Error('Something other than the API answered');
    clock.adjustTo(serverTime);
    const role = response.headers.get(ROLE_HEADER);
    if (role || response.status === GENERAL_PROBLEMS.forbidden) admitted.set({ role });
    if (response.headers.has(REPEAT_HEADER) && (input as { isEdited?: boolean }).isEdited)
      throw new ApiError('saved_earlier', REFUSAL_STATUS);
    if (response.ok) return readReply(route, response);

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
    async send(name, input, token, companyId) {
      const route: Route = routes[name];
      const attempt = new AbortController();
      const timer = setTimeout(
        () => attempt.abort(),
        route.slow || route.download || route.upload ? LONG_TIME_LIMIT : TIME_LIMIT,
      );
      try {
        const reply = await exchange(route, input, token, companyId, attempt.signal);
        state.set('online');
        return reply;
      } catch (error) {
        const failure = error instanceof ApiError ? error : new ApiError('unreachable');
        state.set(STATE_AFTER[failure.code] ?? 'online');
        throw failure;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
