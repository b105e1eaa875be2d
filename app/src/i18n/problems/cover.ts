import { MAX_OPEN_SHIFTS, MAX_UNAVAILABILITY } from '@attendance/contract';
import { translated } from '../translated';

export const coverProblems = translated({
  en: {
    too_many_open_shifts: `A company can have ${MAX_OPEN_SHIFTS.toLocaleString('en')} open shifts. Fill or remove some first.`,
    already_taken: 'Someone else has just taken this shift.',
    not_free:
      'That no longer fits the schedule: it overlaps other hours, or falls on a day off work.',
    shift_over: 'These hours are over.',
    shift_begun: 'This shift has begun. Ask your manager.',
    no_shift: 'That shift is no longer on the schedule.',
    no_account_to_ask: "They don't use the app, so ask your manager.",
    already_asked: 'You have already asked them about this shift.',
    not_accepted: "The colleague hasn't accepted yet.",
    when_required: 'Choose the days.',
    times_incomplete: 'Enter both times, or neither.',
    days_passed: 'Choose today or later.',
    too_much_unavailability: `You can have ${MAX_UNAVAILABILITY} of these. Remove one first.`,
  },
  tr: {
    too_many_open_shifts: `En çok ${MAX_OPEN_SHIFTS.toLocaleString('tr')} açık vardiya olabilir. Önce bazılarını doldurun ya da kaldırın.`,
    already_taken: 'Bu vardiyayı az önce başkası aldı.',
    not_free:
      'Artık çizelgeye uymuyor: başka saatlerle çakışıyor ya da çalışılmayan bir güne denk geliyor.',
    shift_over: 'Bu saatler geçti.',
    shift_begun: 'Bu vardiya başladı. Yöneticinize başvurun.',
    no_shift: 'Bu vardiya artık çizelgede yok.',
    no_account_to_ask: 'Bu kişi uygulamayı kullanmıyor. Yöneticinize başvurun.',
    already_asked: 'Bu vardiyayı kendisine zaten sordunuz.',
    not_accepted: 'Ekip arkadaşı henüz kabul etmedi.',
    when_required: 'Günleri seçin.',
    times_incomplete: 'İki saati de girin ya da ikisini de boş bırakın.',
    days_passed: 'Bugünü ya da sonrasını seçin.',
    too_much_unavailability: `En çok ${MAX_UNAVAILABILITY} kayıt olabilir. Önce birini kaldırın.`,
  },
});
