import type { Feature } from '../../feature';
import { getReminders, setReminders } from './choose-reminders';

export const remindersFeature: Feature = { useCases: { getReminders, setReminders } };

export { reminderWordings } from './word-reminders';
