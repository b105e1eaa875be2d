import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';
import { openUnreliableLink } from '../faults/unreliable-link';
import { ENGINES } from './engines';

export type Session = Awaited<ReturnType<typeof openSession>>;

/** A new browser under its W3C WebDriver, whose few commands need no library. */
export async function openSession(engine: keyof typeof ENGINES) {
  const home = await mkdtemp(join(tmpdir(), 'attendance-browser-'));
  const { command, args, env, capabilities } = ENGINES[engine](home);
  // As the proxy, it swallows whatever else the browser would still fetch from outside.
  const deadEnd = await openUnreliableLink();
  const proxy = `127.0.0.1:${deadEnd.port}`;
  const spare = await openUnreliableLink();
  spare.close();

  const driver = spawn(command, [`--port=${spare.port}`, ...args], {
    env: { ...process.env, ...env, HOME: home, LANGUAGE: 'en_GB', TZ: 'Pacific/Auckland' },
    cwd: home,
    stdio: 'ignore',
  });
  await once(driver, 'spawn');

  async function request(method: string, path: string, body?: object) {
    const url = `http://127.0.0.1:${spare.port}${path}`;
    const response = await fetch(url, {
      method,
      headers: { 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }

  let path: string | undefined;
  async function close() {
    if (path) await request('DELETE', path).catch(() => undefined);
    driver.kill();
    deadEnd.close();
    await rm(home, { recursive: true, maxRetries: 10 });
  }

  try {
    await vi.waitFor(() => request('GET', '/status'), { timeout: 30_000 });
    const alwaysMatch = {
      ...capabilities,
      proxy: { proxyType: 'manual', httpProxy: proxy, sslProxy: proxy, noProxy: ['127.0.0.1'] },
    };
    const { sessionId } = await request('POST', '/session', { capabilities: { alwaysMatch } });
    path = `/session/${sessionId}`;
  } catch (error) {
    await close();
    throw error;
  }

  const send = (name: string, body = {}) => request('POST', `${path}/${name}`, body);
  return {
    home,
    send,
    close,
    run: (script: Function, ...values: unknown[]) =>
      send('execute/sync', { script: `return (${script.toString()})(...arguments)`, args: values }),
  };
}
