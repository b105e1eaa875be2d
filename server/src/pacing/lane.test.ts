import { expect, it } from 'vitest';
import { Lane, MAX_WAITING_OWNERS } from './lane';

const forever = () => new Promise<never>(() => {});

it('gives owners turns, however much each has waiting, and keeps a place for others', async () => {
  const lane = new Lane(2, 1);
  const begun: string[] = [];
  let mostAtOnce = 0;
  await Promise.all(
    'aaaabbbcd'.split('').map((owner) =>
      lane.run({ owner }, async () => {
        begun.push(owner);
        mostAtOnce = Math.max(mostAtOnce, lane.running);
      }),
    ),
  );
  expect(begun.slice(0, 2)).toEqual(['a', 'b']);
  expect(begun.slice(0, 6)).toEqual(expect.arrayContaining(['c', 'd']));
  expect([mostAtOnce, begun.length, lane.running]).toEqual([2, 9, 0]);
});

it('refuses past its bounds, but not a newcomer because of a hog, and forgets who left', async () => {
  const lane = new Lane(1);
  const wait = (owner: string, bytes = 1000, signal?: AbortSignal) =>
    lane.run({ owner, bytes, signal }, forever);
  void wait('running');
  void wait('hog', 4 * 2 ** 20);
  await expect(wait('hog')).rejects.toThrow('rate_limited');

  const leaving = new AbortController();
  const left = wait('leaver', 1000, leaving.signal);
  for (let owner = 2; owner < MAX_WAITING_OWNERS; owner++) void wait(String(owner));
  expect(lane.waiting).toBeGreaterThanOrEqual(100);
  await expect(wait('late')).rejects.toThrow('rate_limited');

  leaving.abort();
  await expect(left).rejects.toThrow('aborted');
  void wait('late');
  expect(lane.waiting).toBe(MAX_WAITING_OWNERS);
});
