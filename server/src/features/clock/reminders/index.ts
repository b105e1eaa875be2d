import type { Feature } from '../../../feature';
import { getReminders, setReminders } from './choose-reminders';
import { remindersJob } from './send-reminders';

export const remindersFeature: Feature = {
  useCases: { getReminders, setReminders },
  jobs: [remindersJob],
};

export { reminderRenderers } from './render-reminders';
