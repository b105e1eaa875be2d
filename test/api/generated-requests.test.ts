import { randomUUID } from 'node:crypto';
import { routes } from '@attendance/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as z from 'zod';
import { grantedCall } from '../support/granted-call';
import { workShift } from '../support/punches';
import { serverForFile, TUESDAY_MORNING } from '../support/server-for-file';
import { openWorkplace } from '../support/workplace';

const server = await serverForFile();
const REQUESTS_PER_ROUTE = Number(process.env.GENERATED_REQUESTS ?? 12);
const MOST_REQUESTS = 600;

const ODD_TEXT = [
  '',
  ' ',
  'ş🌷',
  "'; -- ?",
  '\0',
  '0',
  '1.5',
  '-1',
  '9999999999.9999',
  'constructor',
  'x'.repeat(81),
  'é'.repeat(1001),
];
const EDGES = {
  date: ['2000-01-01', '2099-12-31', '2026-03-16', '2026-03-17', '2026-02-30', '9999-12-31'],
  'date-time': [
    '2000-01-01T00:00:00+14:00',
    '2099-12-31T23:59:59.999999Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-12:00',
    '2026-03-16T10:00:00Z',
    TUESDAY_MORNING,
  ],
  patterned: [
    '2000-01',
    '2099-12',
    '2026-03',
    '2026-13',
    '00:00',
    '23:59',
    '24:00',
    'X'.repeat(64),
    'TR',
    'XXX',
  ],
};
const wrongKind = fc.constantFrom(undefined, null, true, -1, 0.5, 1e300, 'text', [], [[]], {});

/** Values that the schema allows, values at its edges and values just past them, around a valid sample. */
function near(schema, sample) {
  const kept =
    sample === undefined
      ? []
      : [{ arbitrary: fc.constant(sample), weight: typeof sample === 'object' ? 4 : 24 }];
  return fc.oneof({ arbitrary: ofShape(schema, sample), weight: 12 }, wrongKind, ...kept);
}

function ofShape(schema, sample) {
  const {
    type,
    properties = {},
    required = [],
    items = {},
    format,
    pattern,
    minimum = 0,
    maximum = 2 ** 31,
    maxLength = 64,
  } = schema;
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map((variant) => ofShape(variant, sample)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (type === 'object') {
    const fields = Object.entries(properties).map(([name, field]) => [
      name,
      near(field, sample?.[name]),
    ]);
    const requiredKeys = Object.keys(properties).filter(
      (name) => required.includes(name) || sample?.[name] !== undefined,
    );
    return fc.record(Object.fromEntries(fields), { requiredKeys }).chain((record) =>
      fc
        // Where fields exclude each other, only the sample's own make a valid request.
        .oneof(fc.constant([]), fc.subarray(Object.keys(record)))
        .map((some) =>
          Object.fromEntries([...requiredKeys, ...some].map((name) => [name, record[name]])),
        ),
    );
  }
  if (type === 'array') return fc.array(near(items, sample?.[0]), { maxLength: 3 });
  if (type === 'string')
    return fc.constantFrom(
      ...(EDGES[format] ?? [
        ...(pattern ? EDGES.patterned : ODD_TEXT),
        'İ'.repeat(Math.min(maxLength, 4000)),
      ]),
    );
  if (type === 'number' || type === 'integer')
    return fc.constantFrom(minimum, maximum, minimum + 1, maximum + 1);
  return type === 'null' ? fc.constant(null) : fc.boolean();
}

/** One request near the sample, the same for the same seed. */
function generate(route, sample, seed) {
  // With one id for all, every punch but the first would be answered as a repeat.
  const valid = sample.body?.id
    ? { ...sample, body: { ...sample.body, id: randomUUID() } }
    : sample;
  const parts = ['params', 'query', 'body']
    .filter((part) => route[part])
    .map((part) => [part, ofShape(z.toJSONSchema(route[part], { io: 'input' }), valid[part])]);
  if (route.upload)
    parts.push([
      'body',
      fc.oneof(
        fc.constant(sample.body),
        fc.uint8Array({ maxLength: 40 }).map((junk) => Buffer.concat([sample.body, junk])),
      ),
    ]);
  return fc.sample(fc.record(Object.fromEntries(parts)), { seed, numRuns: 1, unbiased: true })[0];
}

async function setScene(name) {
  const workplace = await openWorkplace(server);
  const { manager, employee } = workplace;
  await manager.call('setRate', {
    params: { id: employee.memberId },
    body: { from: '2026-03-01', hourlyRate: '100' },
  });
  await workShift(server, workplace, '2026-03-02T06:00:00Z', '2026-03-02T16:00:00Z');
  server.clock.set(TUESDAY_MORNING);
  return grantedCall(name, workplace, server);
}

const takesInput = ([, { params, query, body, upload }]) => params ?? query ?? body ?? upload;

it.each(Object.entries(routes).filter(takesInput))(
  '%s answers no request with a 5xx, and grants some',
  async (name, route) => {
    let scene = await setScene(name);
    const statuses = [];

    async function send(seed) {
      const input = generate(route, scene.sample, seed);
      const reply = await scene.caller.send(name, input);
      await reply.arrayBuffer();
      expect(
        reply.status,
        `${JSON.stringify(input).slice(0, 400)} ${server.logLines.at(-2)?.slice(0, 500)}`,
      ).toBeLessThan(500);
      scene.isChanged ||= reply.ok && route.method !== 'GET';
      statuses.push(reply.status);
      return reply.status;
    }

    // With many fields, few requests are valid, and it takes more to meet one.
    const needed = () => (Math.min(...statuses) < 300 ? REQUESTS_PER_ROUTE : MOST_REQUESTS);
    for (let seed = 1; seed <= needed(); seed++) {
      // An earlier request may have used up the sample, or removed the caller.
      if ((await send(seed)) > 400 && scene.isChanged && (route.body ?? route.query)) {
        scene = await setScene(name);
        await send(seed);
      }
    }
    expect(Math.min(...statuses), statuses.join()).toBeLessThan(300);
  },
);
