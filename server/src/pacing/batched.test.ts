import { expect, it, vi } from 'vitest';
import { batched } from './batched';

it.each([
  ['fails', 'the database is away', { fatal: true }, 'rejected'],
  ['still runs', 'only the batch before it is at fault', {}, 'fulfilled'],
])('%s a waiting call when %s', async (_, __, marks, status) => {
  let waiting: Promise<unknown> | undefined;
  const run = vi.fn(async (items: number[]) => items);
  const call = batched(run);
  run.mockImplementationOnce(() => {
    waiting = Promise.allSettled([call(2)]);
    return Promise.reject(Object.assign(new Error('Failed'), marks));
  });

  await expect(call(1)).rejects.toThrow('Failed');
  expect(await waiting).toMatchObject([{ status }]);
});
