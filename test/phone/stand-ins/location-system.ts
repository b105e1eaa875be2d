import { ANSWERS, IS_IOS, nativeEvents } from './native-module';

export const REGION_STATES = { unknown: 0, inside: 1, outside: 2 };
const EVENT_TYPES = { enter: 1, exit: 2 };

const positionOf = ({ lat, lng, accuracy, mocked, ageMs = 0 }) => ({
  coords: { latitude: lat, longitude: lng, accuracy },
  mocked,
  timestamp: Date.now() - ageMs,
});

/** The native halves of expo-location, expo-background-task and expo-task-manager, as their Swift and Kotlin behave. */
export class LocationSystem {
  servicesOn = true;
  foreground = 'granted';
  background = 'granted';
  precise = true;
  /** What the person will answer to each prompt. */
  answers = { foreground: 'granted', background: 'granted' };
  prompts = [];
  /** What each new watcher is given, in order. */
  fixes = [];
  watchIds = new Set();
  tasks = new Map();
  timesFenced = 0;
  /** The system's last fix, taken for any app. */
  lastFix = null;

  get regions() {
    return [...this.tasks.values()].flat();
  }

  walkTo(fix) {
    this.fixes = [fix];
    for (const watchId of new Set(this.watchIds)) this.deliver(watchId);
  }

  /** Resolves when the app says that its task is done, after which a phone may freeze it. */
  reportRegion(state) {
    const [taskName, [region]] = [...this.tasks].find(([, regions]) => regions.length > 0);
    return this.runTask(taskName, {
      eventType: state === REGION_STATES.inside ? EVENT_TYPES.enter : EVENT_TYPES.exit,
      region: { ...region, state },
    });
  }

  runTask(taskName, data = null) {
    return new Promise((resolve) => {
      nativeEvents.once('task finished', resolve);
      nativeEvents.emit('TaskManager.executeTask', {
        executionInfo: { taskName, eventId: '1' },
        error: null,
        data,
      });
    });
  }

  private deliver(watchId) {
    for (const fix of this.fixes)
      nativeEvents.emit('Expo.locationChanged', { watchId, location: positionOf(fix) });
  }

  private prompt(kind) {
    if (this[kind] === 'not_asked' || this[kind] === 'denied') {
      this.prompts.push(kind);
      this[kind] = this.answers[kind];
    }
    return ANSWERS[this[kind]];
  }

  nativeModules = {
    ExpoLocation: {
      hasServicesEnabledAsync: async () => this.servicesOn,
      getForegroundPermissionsAsync: async () =>
        IS_IOS
          ? {
              ...ANSWERS[this.servicesOn ? this.foreground : 'blocked'],
              ios: { accuracy: this.precise ? 'full' : 'reduced' },
            }
          : {
              ...ANSWERS[this.foreground],
              android: { accuracy: this.precise ? 'fine' : 'coarse' },
            },
      getBackgroundPermissionsAsync: async () => ANSWERS[this.background],
      requestForegroundPermissionsAsync: async () => this.prompt('foreground'),
      requestBackgroundPermissionsAsync: async () => this.prompt('background'),
      watchPositionImplAsync: async (watchId) => {
        if (this.foreground !== 'granted') throw new Error('Not authorized');
        this.watchIds.add(watchId);
        setTimeout(() => this.deliver(watchId));
      },
      getLastKnownPositionAsync: async () => this.lastFix && positionOf(this.lastFix),
      removeWatchAsync: async (watchId) => this.watchIds.delete(watchId),
      startGeofencingAsync: async (taskName, { regions }) => {
        if (this.background !== 'granted') throw new Error('Not authorized in the background');
        this.tasks.set(taskName, regions);
        this.timesFenced++;
      },
    },
    ExpoBackgroundTask: {
      getStatusAsync: async () => 2,
      registerTaskAsync: async (taskName) => this.tasks.set(taskName, []),
      unregisterTaskAsync: async (taskName) => this.tasks.delete(taskName),
    },
    ExpoTaskManager: {
      EVENT_NAME: 'TaskManager.executeTask',
      isTaskRegisteredAsync: async (taskName) => this.tasks.has(taskName),
      unregisterTaskAsync: async (taskName) => {
        if (!this.tasks.delete(taskName)) throw new Error('Task not found');
      },
      notifyTaskFinishedAsync: async () => nativeEvents.emit('task finished'),
    },
  };
}
