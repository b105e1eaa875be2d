interface Named {
  displayName: string;
}

const alphabet = new Intl.Collator('en', { numeric: true });

/** The order of people in the team list and in every report, a locked one included. */
export function byName(a: Named, b: Named): number {
  return alphabet.compare(a.displayName, b.displayName);
}
