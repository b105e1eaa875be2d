import { MAX_UNAVAILABILITY } from '@attendance/contract';
import { translated } from '../translated';

export const coverProblems = translated({
  en: {
    when_required: 'Choose the days.',
    times_incomplete: 'Enter both times, or neither.',
    days_passed: 'Choose today or later.',
    too_much_unavailability: `You can have ${MAX_UNAVAILABILITY} of these. Remove one first.`,
  },
  tr: {
    when_required: 'Günleri seçin.',
    times_incomplete: 'İki saati de girin ya da ikisini de boş bırakın.',
    days_passed: 'Bugünü ya da sonrasını seçin.',
    too_much_unavailability: `En çok ${MAX_UNAVAILABILITY} kayıt olabilir. Önce birini kaldırın.`,
  },
});
