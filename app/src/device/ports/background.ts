/** Has the system start a closed app once there is a network. When it does so is its own choice. */
export interface BackgroundSending {
  /** Safe to call again while a wake is pending. */
  requestWake(): Promise<void>;
  /** Only where a request stands until it is withdrawn. */
  cancelWake?(): Promise<void>;
  /** Sets the one listener, whose promise keeps the app alive. A browser wakes its service worker instead. */
  onWake?(listener: () => Promise<unknown>): void;
}

export interface BatteryLimits {
  isSavingPower: boolean;
  /** Android's battery optimisation of this app. Always false on iOS. */
  isAppOptimised: boolean;
}
