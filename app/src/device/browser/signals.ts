import type { Signal } from '../ports';

function signalOf<Value>(target: EventTarget, events: string[], get: () => Value): Signal<Value> {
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

export const online = signalOf(window, ['online', 'offline'], () => navigator.onLine);
export const foreground = signalOf(document, ['visibilitychange'], () => !document.hidden);
