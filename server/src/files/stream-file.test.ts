import { once } from 'node:events';
import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import type { Services } from '../services';
import { streamFile } from './stream-file';

it("refuses a company's fifth file until a reader of another leaves", async () => {
  const services = {} as Services;
  const begin = (companyId: string) => streamFile(services, companyId, Readable.from(['text']));
  const first = begin('busy');
  for (let more = 0; more < 3; more++) begin('busy');

  expect(() => begin('busy')).toThrow('rate_limited');
  expect(() => begin('another')).not.toThrow();
  await once(first.destroy(), 'close');
  expect(() => begin('busy')).not.toThrow();
});
