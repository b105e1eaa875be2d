import { execSync } from 'node:child_process';

export default function buildServer() {
  execSync('npm run build -w server', { env: { ...process.env, NODE_ENV: 'production' } });
}
