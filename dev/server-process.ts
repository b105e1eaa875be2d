import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { devNull } from 'node:os';
import { parseEnv } from 'node:util';
import { scripts } from '../package.json';
import { ApiCaller } from './api-caller';

export interface ServerProcess {
  child: ChildProcess;
  url: string;
  nobody: ApiCaller;
  /** The latest of what it has written. */
  output(): string;
  /** Resolves to its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const [assignment = '', command = ''] = scripts.start.split(' exec node ');
const NODE_SETTINGS = parseEnv(assignment);
const NODE_ARGUMENTS = command.split(' ');
const OUTPUT_KEPT = 64 * 1024;

export async function freePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Runs the built server as `npm start` does. Rejects with what it said, if it does not start. */
export async function startServerProcess(
  settings: Record<string, string>,
  nodeArguments: string[] = NODE_ARGUMENTS,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: `${import.meta.dirname}/..`,
    env: {
      ...NODE_SETTINGS,
      // A developer's own .env may name real services.
      ENV_FILE: devNull,
      APP_SECRET: 'a secret that only the tests ever use',
      PORT: '0',
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(await freePort()),
      SMTP_FROM: 'codes@example.com',
      ...settings,
    },
  });
  const exit = once(child, 'close');

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output =
          output.length > 2 * OUTPUT_KEPT ? output.slice(-OUTPUT_KEPT) + text : output + text;
        const address = /(?:listening at|Open) (http:\/\/[^"/]+)/.exec(text)?.[1];
        if (address) resolve(address);
      });
    }
    void exit.then(() => reject(new Error(output)));
  });

  return {
    child,
    url,
    nobody: new ApiCaller(url),
    output: () => output,
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
