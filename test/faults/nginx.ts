import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { freePort } from '../../dev/server-process';

/** nginx on loopback, with nothing but `proxy_pass` and `extra`, sending to each port in turn. */
export async function startNginx(ports: (string | number)[], extra = '') {
  const folder = await mkdtemp(join(tmpdir(), 'attendance-nginx-'));
  await chmod(folder, 0o755);
  const port = await freePort();
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; pid nginx.pid; events {}
    http {
      access_log off; ${scratch.map((name) => `${name}_temp_path ${name};`).join(' ')}
      upstream api { ${ports.map((each) => `server 127.0.0.1:${each};`).join(' ')} }
      server { listen 127.0.0.1:${port}; location / { proxy_pass http://api; ${extra} } }
    }`,
  );
  const nginx = spawn(process.env.NGINX!, ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log']);
  const exit = once(nginx, 'close');
  onTestFinished(async () => {
    nginx.kill();
    await exit;
    await rm(folder, { recursive: true });
  });

  const url = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(`${url}/health`), 20_000);
  return url;
}
