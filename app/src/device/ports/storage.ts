export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  /** Resolves once the value would survive the app being killed. */
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface DurableStore extends KeyValueStore {
  keys(): Promise<string[]>;
  /** Runs `work` while no other task or browser tab holds the lock of that name. */
  exclusively<Result>(lock: string, work: () => Promise<Result>): Promise<Result>;
  /** Only where a system short of space may clear the store. It can prompt, as Firefox does. */
  askToPersist?(): void;
  /** Only where other browser tabs share the store. */
  onChangeElsewhere?(listener: (key: string) => void): void;
}

/** One text that outlives a reload. In a browser it is the tab's own, and goes when that is closed. */
export interface DraftStore {
  read(): string | null;
  write(text: string): void;
}
