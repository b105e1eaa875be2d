import type { Feature } from '../../../feature';
import { getReminders, setReminders } from './choose-reminders';
import { remindersJobs } from './send-reminders';

export const remindersFeature: Feature = {
  useCases: { getReminders, setReminders },
  jobs: remindersJobs,
};

export { reminderRenderers } from './render-reminders';
