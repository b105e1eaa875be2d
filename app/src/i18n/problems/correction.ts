import { MAX_REQUESTS } from '@attendance/contract';
import { HOUR } from '@attendance/domain/calendar';
import { MAX_SHIFT_LENGTH } from '@attendance/domain/shifts';
import { translated } from '../translated';

export const correctionProblems = translated({
  en: {
    overlap: 'That overlaps another shift. One may end exactly when the next starts.',
    in_future: "That time hasn't come yet.",
    empty_shift: 'The end is the same as the start.',
    shift_too_long: `A shift can last ${MAX_SHIFT_LENGTH / HOUR} hours at most.`,
    skipped_time: "The clocks went forward past that time, so it didn't happen on that day.",
    repeated_time: 'That time came twice on that day. Choose which one you mean.',
    leaver_on_shift: 'This person has left the company, so the shift needs an end.',
    shift_voided: 'This shift has been voided.',
    nothing_to_ask: 'Those are the times that the shift has already. Change the start or the end.',
    no_gap: 'There is no gap after an automatic check-out to ask for.',
    over_a_year: 'That is a year ago or more. Check the year.',
    too_many_requests: `You have ${MAX_REQUESTS} requests waiting or sent in the last day. Talk to your manager first.`,
    request_closed: 'That request has already been decided or withdrawn.',
    earlier_end_first: 'The shift before this punch has no true end yet. Decide that first.',
    unlikely_length: 'That is unusually long. Check the times, or confirm the length below.',
    times_needed: 'Nothing tells the other end of this shift. Enter its times.',
  },
  tr: {
    overlap: 'Başka bir vardiyayla çakışıyor. Biri, diğerinin başladığı anda bitebilir.',
    in_future: 'O saat henüz gelmedi.',
    empty_shift: 'Bitiş, başlangıçla aynı.',
    shift_too_long: `Bir vardiya en çok ${MAX_SHIFT_LENGTH / HOUR} saat sürebilir.`,
    skipped_time: 'O gün saatler ileri alındığı için bu saat hiç yaşanmadı.',
    repeated_time: 'O gün bu saat iki kez yaşandı. Hangisini kastettiğinizi seçin.',
    leaver_on_shift: 'Bu kişi şirketten ayrıldığı için vardiyanın bitişi girilmeli.',
    shift_voided: 'Bu vardiya iptal edilmiş.',
    nothing_to_ask: 'Vardiyanın saatleri zaten böyle. Başlangıcı ya da bitişi değiştirin.',
    no_gap: 'Otomatik çıkıştan sonra talep edilecek bir boşluk yok.',
    over_a_year: 'Üzerinden en az bir yıl geçmiş. Yılı kontrol edin.',
    too_many_requests: `Bekleyen veya son bir günde gönderilmiş ${MAX_REQUESTS} talebiniz var. Önce yöneticinizle konuşun.`,
    request_closed: 'Bu talep zaten sonuçlanmış ya da geri çekilmiş.',
    earlier_end_first:
      'Bu kayıttan önceki vardiyanın bitişi henüz belli değil. Önce ona karar verin.',
    unlikely_length:
      'Bu süre olağan dışı uzun. Saatleri kontrol edin ya da süreyi aşağıdan doğrulayın.',
    times_needed: 'Bu vardiyanın diğer ucu belli değil. Saatlerini girin.',
  },
});
