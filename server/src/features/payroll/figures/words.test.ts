import { expect, it } from 'vitest';
import { Words } from './words';

const wordsOf = (text) => new Words(Buffer.from(text));

it('reads texts and numbers, and an empty word as null', () => {
  const words = wordsOf('01ABC 1772600000000 0   job_switch ');
  expect([
    words.text(),
    words.number(),
    words.number(),
    words.number(),
    words.text(),
    words.text(),
  ]).toEqual(['01ABC', 1_772_600_000_000, 0, null, null, 'job_switch']);
});

it('never passes off what is left of a cut text as a word', () => {
  for (const text of ['', '17726']) {
    expect(() => wordsOf(text).number()).toThrow('cut a text short');
    expect(() => wordsOf(text).text()).toThrow('cut a text short');
  }
  expect(() => wordsOf('-5 ').number()).toThrow('not a whole number');
});
