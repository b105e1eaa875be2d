import { Platform } from 'react-native';

interface Stop {
  focus(): void;
}

interface KeyEvent {
  key: string;
  target: Stop;
  currentTarget: { querySelectorAll(selector: string): ArrayLike<Stop> };
  preventDefault(): void;
}

const STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

/** Props for each view that the up and down arrows stop at. Only a browser reads them. */
export const ARROW_STOP: object = { dataSet: { arrowStop: true } };

/** Props for the view around them. */
export const ARROW_KEYS: object = Platform.select({
  default: {},
  web: {
    onKeyDown(event: KeyEvent): void {
      const step = STEPS[event.key];
      if (!step) return;
      const stops = Array.from(event.currentTarget.querySelectorAll('[data-arrow-stop]'));
      event.preventDefault();
      stops[stops.indexOf(event.target) + step]?.focus();
    },
  },
});
