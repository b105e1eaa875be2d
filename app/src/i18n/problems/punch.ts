import { translated } from '../translated';

export const punchProblems = translated({
  en: {
    already_on_shift: 'Already on shift',
    not_on_shift: 'No shift was open at that time.',
    wrong_company: 'Wrong company',
    outside_zone: 'Not inside a work zone',
    sign_in_unverified: "Can't verify sign-in",
    qr_invalid: 'That code has expired or is not valid. Scan the current one.',
    location_required: 'Your company needs your location to start a shift.',
    consent_required: 'Location consent is off. Turn it on in Settings.',
    no_fix: "Couldn't find your position. Try again near a window or a door.",
    too_old: 'It waited more than 12 hours to be sent.',
    breaks_off: 'Your company has turned breaks off.',
  },
  tr: {
    already_on_shift: 'Zaten vardiyadasınız',
    not_on_shift: 'O saatte açık bir vardiya yoktu.',
    wrong_company: 'Bu kod başka bir şirketin',
    outside_zone: 'Çalışma bölgesinde değilsiniz',
    sign_in_unverified: 'Oturum doğrulanamıyor',
    qr_invalid: 'Kodun süresi dolmuş ya da kod geçersiz. Güncel kodu okutun.',
    location_required: 'Şirketiniz vardiya başlatmak için konum istiyor.',
    consent_required: "Konum onayı kapalı. Ayarlar'dan açın.",
    no_fix: 'Konumunuz bulunamadı. Pencere ya da kapı yakınında yeniden deneyin.',
    too_old: 'Gönderilmeyi 12 saatten uzun süre bekledi.',
    breaks_off: 'Şirketiniz molaları kapatmış.',
  },
});
