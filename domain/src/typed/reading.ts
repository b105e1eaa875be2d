/** What someone's typing means, or the reason that it cannot be read. */
export type Reading<Value> = { value: Value } | { reason: string };
