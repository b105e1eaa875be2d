import { expect, it } from 'vitest';
import { narrowNames } from './narrow-names';

const numbered = (name: string, count: number) =>
  Array.from({ length: count }, (_, n) => `${name} ${n}`);

function shownAfter(names: string[], ...pressed: string[]) {
  const people = names.map((displayName) => ({ id: displayName, displayName }));
  const { matches, question } = narrowNames(people, pressed, 'tr');
  return question?.keys ?? matches.map(({ displayName }) => displayName);
}

it('asks for a letter and then a first name, until the names left fit the screen', () => {
  const names = [...numbered('Ahmet', 5), 'Öz, Ali', 'ALİ KAYA', 'Işıl Er', 'ismail Ak', 'İpek Su'];
  expect(shownAfter(names)).toEqual(['A', 'I', 'İ']);
  expect(shownAfter(names, 'İ')).toEqual(['ismail Ak', 'İpek Su']);
  expect(shownAfter(names, 'A')).toEqual(['AHMET', 'ALİ']);
  expect(shownAfter(names, 'A', 'ALİ')).toEqual(['Öz, Ali', 'ALİ KAYA']);
});

it('asks nothing of a small team, nor what has only one answer', () => {
  expect(shownAfter(['Ali', 'Can'])).toEqual(['Ali', 'Can']);
  const names = [...numbered('Ahmet', 7), 'Ali'];
  expect(shownAfter(names)).toEqual(['AHMET', 'ALİ']);
  expect(shownAfter(names, 'AHMET')).toEqual(numbered('Ahmet', 7));
});
