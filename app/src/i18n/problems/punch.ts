import { MAX_FIX_ERROR_M } from '@attendance/domain/zones';
import { translated } from '../translated';

export const punchProblems = translated({
  en: {
    already_on_shift: 'Already on shift',
    not_on_shift: 'No shift was open at that time.',
    wrong_company: 'Wrong company',
    outside_zone: 'Not inside a work zone',
    vague_fix: 'Not inside a work zone',
    direction_unclear: 'Arriving or leaving?',
    sign_in_unverified: "Can't verify sign-in",
    qr_invalid: 'That code has expired or is not valid. Scan the current one.',
    location_required: 'Your company needs your location to start a shift.',
    consent_required: 'Location consent is off. Turn it on in Settings.',
    no_fix: "Couldn't find your position. Try again near a window or a door.",
    too_old: 'It waited more than 12 hours to be sent.',
    breaks_off: 'Your company has turned breaks off.',
    meal_too_short: 'This break is not yet long enough for a meal',
    not_in_shift: 'Give a time after that shift began, and before the next one or now.',
  },
  tr: {
    already_on_shift: 'Zaten vardiyadasınız',
    not_on_shift: 'O saatte açık bir vardiya yoktu.',
    wrong_company: 'Bu kod başka bir şirketin',
    outside_zone: 'Çalışma bölgesinde değilsiniz',
    vague_fix: 'Çalışma bölgesinde değilsiniz',
    direction_unclear: 'Giriş mi, çıkış mı?',
    meal_too_short: 'Bu mola henüz yemek molası sayılmıyor',
    sign_in_unverified: 'Oturum doğrulanamıyor',
    qr_invalid: 'Kodun süresi dolmuş ya da kod geçersiz. Güncel kodu okutun.',
    location_required: 'Şirketiniz vardiya başlatmak için konum istiyor.',
    consent_required: "Konum onayı kapalı. Ayarlar'dan açın.",
    no_fix: 'Konumunuz bulunamadı. Pencere ya da kapı yakınında yeniden deneyin.',
    too_old: 'Gönderilmeyi 12 saatten uzun süre bekledi.',
    breaks_off: 'Şirketiniz molaları kapatmış.',
    not_in_shift:
      'O vardiyanın başlangıcından sonra, sonraki vardiyadan ya da şu andan önce bir saat girin.',
  },
});

/** The cause and the next step, for the refusals whose own words give neither. */
export const punchRemedies = translated<Record<string, string | undefined>>({
  en: {
    wrong_company:
      "This code is another company's. Scan the one at your own workplace. If you have changed employer, leave your old company in Settings.",
    outside_zone:
      'Your position is outside every work zone. Try again once you are there. If you are there now, ask your manager to check the zone.',
    vague_fix: `You may be inside, but your position is less exact than ${MAX_FIX_ERROR_M} m. Turn on Wi-Fi and precise location, and try again by a window or outdoors.`,
  },
  tr: {
    wrong_company:
      "Kendi iş yerinizdeki kodu okutun. İş değiştirdiyseniz Ayarlar'dan eski şirketinizden ayrılın.",
    outside_zone:
      'Konumunuz tüm çalışma bölgelerinin dışında. İş yerine varınca yeniden deneyin. Zaten oradaysanız yöneticinizden bölgeyi kontrol etmesini isteyin.',
    vague_fix: `Bölgede olabilirsiniz, ancak konumunuzun hata payı ${MAX_FIX_ERROR_M} m'den fazla. Wi-Fi'ı ve kesin konumu açıp pencere kenarında ya da dışarıda yeniden deneyin.`,
  },
});
