import type { Unsubscribe } from './signal';

/** A browser tab's address, and the entries behind its Back and Forward. */
export interface PageHistory {
  /** With its query. */
  path(): string;
  /** What was stored with the current entry. It outlives a reload. */
  stored(): unknown;
  push(path: string, stored: unknown): void;
  replace(path: string, stored: unknown): void;
  /** Takes effect later, and then tells `onMove`, unless there is no such entry. */
  move(steps: number): void;
  onMove(listener: () => void): Unsubscribe;
}
