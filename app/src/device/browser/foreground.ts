import { signalOf } from './signal-of';

export const foreground = signalOf(document, ['visibilitychange'], () => !document.hidden);
