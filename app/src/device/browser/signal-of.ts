import type { Signal } from '../ports';

export function signalOf<Value>(
  target: EventTarget,
  events: string[],
  get: () => Value,
): Signal<Value> {
  return {
    get,
    subscribe(onChange) {
      const subscription = new AbortController();
      for (const event of events)
        target.addEventListener(event, () => onChange(), { signal: subscription.signal });
      return () => subscription.abort();
    },
  };
}
