import { readdirSync } from 'node:fs';
import { routes } from '@attendance/contract';

const samples = {};
const files = readdirSync(import.meta.dirname, { recursive: true, encoding: 'utf8' });
for (const file of files.filter((name) => name.endsWith('.ts') && name !== 'index.ts')) {
  Object.assign(samples, (await import(`${import.meta.dirname}/${file}`)).default);
}

/**
 * A valid input for a route in the given workplace. Each file here maps route names to
 * `(workplace, server) => input`. A sample names the workplace's ids wherever the route takes one.
 */
export async function sampleInput(name, workplace, server?) {
  const { params, query, body, upload } = routes[name];
  if (samples[name]) return samples[name](workplace, server);
  if (params || body || upload || query?.safeParse({}).error)
    throw new Error(`Add a sample input for ${name}`);
  return {};
}
