import { MAX_DISPLAYS, PIN_LENGTH } from '@attendance/contract';
import { translated } from '../translated';

export const doorProblems = translated({
  en: {
    too_many_displays: `A company can have ${MAX_DISPLAYS} displays. Revoke one first.`,
    pairing_code_invalid:
      'That code is wrong, used or expired. Check it, or ask a manager for a new one.',
    kiosk_off: 'A manager has turned this kiosk off.',
    not_a_pin: `Enter ${PIN_LENGTH} digits.`,
    pin_wrong: 'Wrong PIN. Try again.',
  },
  tr: {
    too_many_displays: `Bir şirketin en çok ${MAX_DISPLAYS} ekranı olabilir. Önce birini kaldırın.`,
    pairing_code_invalid:
      'Kod yanlış, kullanılmış ya da süresi dolmuş. Kontrol edin veya yöneticiden yenisini isteyin.',
    kiosk_off: 'Bir yönetici bu kiosku kapattı.',
    not_a_pin: `${PIN_LENGTH} rakam girin.`,
    pin_wrong: 'PIN yanlış. Yeniden deneyin.',
  },
});
