import {
  readReply,
  routes,
  toHttpRequest,
  type AnyInput,
  type Input,
  type Problem,
  type Reply,
  type RouteName,
} from '@attendance/contract';
import type { RecordingMailer } from './stand-ins/recording-mailer';

/** Calls a running server over HTTP as one person, or as nobody. */
export class ApiCaller {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** The raw response, whatever its status. */
  send(name: RouteName, input?: AnyInput): Promise<Response> {
    const { path, ...request } = toHttpRequest(routes[name], input, this.token);
    return fetch(this.serverUrl + path, request);
  }

  /** The reply to a call that should succeed. */
  async call<Name extends RouteName>(name: Name, input?: Input<Name>): Promise<Reply<Name>> {
    const response = await this.send(name, input as AnyInput);
    if (!response.ok) throw new Error(`${name} answered ${await response.text()}`);
    return (await readReply(routes[name], response)) as Reply<Name>;
  }

  /** The problem that answers a call that should fail. */
  async problem(name: RouteName, input?: AnyInput): Promise<Problem> {
    const response = await this.send(name, input);
    if (response.ok) throw new Error(`${name} succeeded with ${await response.text()}`);
    return (await response.json()) as Problem;
  }

  async refusal(name: RouteName, input?: AnyInput): Promise<string> {
    return (await this.problem(name, input)).code;
  }

  /** With a name, it signs up an unknown address. */
  async signIn(
    mailbox: Pick<RecordingMailer, 'latestCodeFor'>,
    email: string,
    displayName?: string,
  ): Promise<ApiCaller> {
    await this.call('requestCode', { body: { email } });
    const { token } = await this.call('verifyCode', {
      body: { email, code: mailbox.latestCodeFor(email), displayName },
    });
    return new ApiCaller(this.serverUrl, token);
  }
}
