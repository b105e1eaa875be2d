import {
  GENERAL_PROBLEMS,
  REFUSAL_STATUS,
  routes,
  SERVER_TIME_HEADER,
  type ProblemCode,
  type Reply,
  type Route,
  type RouteName,
} from '@attendance/contract';

type Answers = { [Name in RouteName]?: (body) => Reply<Name> | Response };

export function problem(code: ProblemCode, headers = {}) {
  const status = GENERAL_PROBLEMS[code] ?? REFUSAL_STATUS;
  return Response.json({ status, code, title: code }, { status, headers });
}

/** Answers as it is told to. It has no rules of its own, but holds both sides to the contract. */
export class InMemoryApi {
  readonly received: { name: RouteName; body; token: string }[] = [];

  constructor(readonly answers: Answers) {}

  readonly fetch = async (url: string, request: RequestInit) => {
    const [name, route] = Object.entries<Route>(routes).find(
      ([, { method, path }]) => method === request.method && path === new URL(url).pathname,
    ) as [RouteName, Route];
    const body = route.body?.parse(JSON.parse(request.body as string));
    this.received.push({ name, body, token: new Headers(request.headers).get('authorization')! });

    const answer = this.answers[name]!(body);
    const response = answer instanceof Response ? answer : replyOf(route, answer);
    response.headers.set(SERVER_TIME_HEADER, String(Date.now()));
    return response;
  };

  /** The calls that change something, in order of arrival. */
  writes() {
    return this.received.filter(({ name }) => routes[name].method !== 'GET');
  }
}

function replyOf({ reply }: Route, answer: unknown) {
  return reply ? Response.json(reply.parse(answer)) : new Response(null, { status: 204 });
}
