export interface Updates {
  /** Whether nobody has touched the app for a while. */
  isIdle(): boolean;
  /** Fetches the server's app and restarts into it, waiting for `untilFree` before each step that interrupts. */
  install(untilFree: () => Promise<void>): Promise<void>;
}
