export interface NamedPerson {
  id: string;
  displayName: string;
}

/**
 * One alphabet for every reader, so that a list and its file agree whoever opens them. The Turkish
 * one has Ç, Ğ, İ, Ö, Ş and Ü as letters of their own, and leaves English names in English order.
 */
export const ALPHABET = 'tr';

export function byName(alphabet: string = ALPHABET): (a: NamedPerson, b: NamedPerson) => number {
  const { compare } = new Intl.Collator(alphabet, { numeric: true });
  return (a, b) => compare(a.displayName, b.displayName) || (a.id < b.id ? -1 : 1);
}
