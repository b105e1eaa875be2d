import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import { defineTask } from 'expo-task-manager';
import type { BackgroundSending, BatteryLimits } from '../ports';

/** Phones keep this name across updates of the app. */
const TASK = 'send-punches';
/** The least that Android allows. */
const EVERY_MINUTES = 15;

let onWake: (() => Promise<unknown>) | undefined;

// At module scope, because an event for a task that is not yet defined unregisters the task.
defineTask(TASK, async () => {
  await onWake?.();
  return BackgroundTaskResult.Success;
});

export const background: BackgroundSending = {
  requestWake: () => registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }),
  cancelWake: () => unregisterTaskAsync(TASK),
  onWake: (listener) => void (onWake = listener),
};

export async function batteryLimits(): Promise<BatteryLimits> {
  return {
    isSavingPower: await isLowPowerModeEnabledAsync(),
    isAppOptimised: await isBatteryOptimizationEnabledAsync(),
  };
}
