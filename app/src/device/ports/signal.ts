export type Unsubscribe = () => void;

/** A value that changes, in the shape that `useSyncExternalStore` takes. */
export interface Signal<Value> {
  get: () => Value;
  subscribe: (onChange: () => void) => Unsubscribe;
}
