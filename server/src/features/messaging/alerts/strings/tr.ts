import type { AlertDetails } from '@attendance/contract';
import type { AlertFacts, AlertStrings, MovedDay } from './alert-strings';

// A suffix depends on how its word is spoken, so no sentence here puts one on a name or a time.

const REASONS: Record<string, string | undefined> = {
  too_old: '12 saatten fazla gecikti',
  already_on_shift: 'zaten açık bir vardiya vardı',
  not_on_shift: 'açık vardiya yoktu',
  consent_required: 'konum onayı kapalıydı',
  wrong_company: 'QR kod başka bir şirkete aitti',
  qr_invalid: 'QR kod geçersizdi',
  location_required: 'konum bilgisi yoktu',
  outside_zone: 'çalışma bölgesinin dışında yapıldı',
  breaks_off: 'mola özelliği kapalıydı',
  overlap: 'başka bir vardiyayla çakışıyor',
  period_locked: 'o gün kilitli',
};

const PUNCHES = {
  start: 'giriş',
  end: 'çıkış',
  exit: 'çıkış',
  break: 'mola',
  switch: 'görev değişikliği',
};

const fromPlace = (zone?: string): string => `${zone ?? 'çalışma'} bölgesinden`;

function refused(time: string, { punch = 'start', refusal = '' }: AlertDetails): string {
  const reason = REASONS[refusal];
  return `${time} saatli ${PUNCHES[punch]} kaydı reddedildi${reason ? `: ${reason}` : ''}`;
}

function changedDays({ day, lastDay, details }: AlertFacts): string {
  if (lastDay) return ` ${day} – ${lastDay} arası için`;
  if (details.to) return ` ${day} için`;
  return details.from ? ` ${day} tarihinden itibaren` : '';
}

function movedDay({ day, hours, was }: MovedDay): string {
  if (hours === was) return `${day}: ${hours} (ayrıntılar değişti)`;
  return `${day}: ${hours || 'boş'}${was && ` (önceden ${was})`}`;
}

function movedDays({ movedDays: days, details: { moreDays } }: AlertFacts): string {
  return days.map(movedDay).join('; ') + (moreDays ? `; ve ${moreDays} gün daha` : '');
}

export const tr: AlertStrings = {
  dayFormat: new Intl.DateTimeFormat('tr', { day: 'numeric', month: 'long', timeZone: 'UTC' }),
  shortDayFormat: new Intl.DateTimeFormat('tr', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  }),
  formerEmployee: 'Eski çalışan',
  title: {
    auto_exit: 'Vardiya bitti',
    timeout: 'Vardiya 16 saat sonra kapatıldı',
    punch_refused: 'Kayıt reddedildi',
    shift_changed: 'Puantajınız değişti',
    old_shift_added: 'Geçmiş bir yıla vardiya eklendi',
    record_claimed: 'Katılma isteği',
    record_taken: 'Hesap bağlandı',
    request_made: 'Düzeltme talebi',
    request_approved: 'Talebiniz onaylandı',
    request_declined: 'Talebiniz reddedildi',
    leave_requested: 'İzin talebi',
    leave_given_up: 'İzin iptal edildi',
    leave_approved: 'İzniniz onaylandı',
    leave_declined: 'İzin talebiniz reddedildi',
    leave_entered: 'İzin girildi',
    leave_cancelled: 'İzniniz iptal edildi',
    confirm_hours: 'Saatlerinizi teyit edin',
    statement_ready: 'Ücret dökümü hazır',
    schedule_changed: 'Çalışma planı değişti',
    open_shift_offered: 'Açık vardiya',
    open_shift_taken: 'Açık vardiya alındı',
    swap_asked: 'Bir vardiyayı alabilir misiniz?',
    swap_accepted: 'Ekip arkadaşınız kabul etti',
    cover_requested: 'Vardiya değişikliği talebi',
    cover_approved: 'Vardiya değişikliği onaylandı',
    cover_declined: 'Vardiya değişikliği reddedildi',
    cover_off: 'Vardiya değişikliği iptal oldu',
    issue_updated: 'Sorun güncellendi',
    own_pay_changed: 'Bir yönetici kendi ücretini değiştirdi',
    own_hours_changed: 'Bir yönetici kendi saatlerini değiştirdi',
  },
  own: {
    open_shift_offered: ({ day, lastDay }) =>
      lastDay
        ? `${day} – ${lastDay} arasında alabileceğiniz açık vardiyalar var`
        : `${day} için alabileceğiniz açık vardiya var`,
    swap_asked: ({ colleague, day }) => `${colleague}, ${day} vardiyasını almanızı istiyor`,
    swap_accepted: ({ colleague, day }) =>
      `${colleague}, ${day} vardiyanızı kabul etti. Onaylanana kadar vardiya sizde`,
    cover_approved: ({ day }) => `${day} için vardiya değişikliği onaylandı`,
    cover_declined: ({ day }) => `${day} için vardiya değişikliği reddedildi`,
    cover_off: ({ day }) => `${day} için vardiya değişikliği iptal oldu. Çizelgenizi kontrol edin`,
    auto_exit: ({ zone, time }) => `${time} itibarıyla ${fromPlace(zone)} ayrıldınız`,
    timeout: ({ day }) => `${day} vardiyanızda çıkış yapmadınız. Doğru saat için düzeltme isteyin`,
    punch_refused: ({ time, details }) => refused(time, details),
    shift_changed: ({ day }) => `Yöneticiniz ${day} günündeki saatlerinizi değiştirdi`,
    request_approved: ({ day }) => `${day} günündeki saatleriniz düzeltildi`,
    request_declined: ({ day }) => `${day} için istediğiniz düzeltme kabul edilmedi`,
    leave_approved: (facts) => `İzniniz${changedDays(facts)} onaylandı`,
    leave_declined: (facts) => `İzin talebiniz${changedDays(facts)} reddedildi`,
    leave_entered: (facts) => `Adınıza${changedDays(facts)} izin girildi`,
    leave_cancelled: (facts) => `İzniniz${changedDays(facts)} iptal edildi`,
    confirm_hours: ({ day, lastDay = day }) =>
      `${day} – ${lastDay} saatlerinizi kontrol edip teyit edin`,
    statement_ready: ({ day, lastDay = day }) => `${day} – ${lastDay} ücret dökümünüz hazır`,
    schedule_changed: (facts) =>
      movedDays(facts) || `Çalışma saatleriniz${changedDays(facts)} değişti`,
    issue_updated: ({ details, issue }) =>
      `${tr.issueStatus[details.issueStatus ?? 'open']}${issue ? `: ${issue}` : ''}`,
  },
  issueStatus: {
    open: 'Bildirdiğiniz sorun yeniden açıldı',
    in_progress: 'Bildirdiğiniz sorun işleme alındı',
    resolved: 'Bildirdiğiniz sorun çözüldü',
  },
  ofOne: {
    cover_requested: ({ who, day }) =>
      `${who} için ${day} tarihli vardiya değişikliği karar bekliyor`,
    open_shift_taken: ({ who, day }) => `${who}, ${day} tarihli açık vardiyayı aldı`,
    leave_requested: (facts) => `${facts.who},${changedDays(facts)} izin istedi`,
    leave_given_up: (facts) => `${facts.who},${changedDays(facts)} aldığı izni iptal etti`,
    auto_exit: ({ who, zone, time }) => `${who}, ${time} itibarıyla ${fromPlace(zone)} ayrıldı`,
    timeout: ({ who, day }) => `${who}, ${day} vardiyasında çıkış yapmadı`,
    punch_refused: ({ who, time, details }) => `${who} için ${refused(time, details)}`,
    old_shift_added: ({ who, day }) =>
      `${who} için ${day} tarihine vardiya eklendi. Yılı kontrol edin`,
    record_claimed: ({ who }) => `Biri ${who} kaydını istiyor. Kendisiyse onaylayın`,
    record_taken: ({ who }) => `${who} kaydına bir hesap bağlandı. Kendisinin mi, kontrol edin`,
    request_made: ({ who, day }) => `${who}, ${day} için düzeltme istedi`,
    own_pay_changed: ({ who }) => `${who} kendi ücretini değiştirdi`,
    own_hours_changed: ({ who }) => `${who} kendi saatlerini değiştirdi`,
  },
  ofMany: {
    cover_requested: {
      title: (count) => `${count} vardiya değişikliği talebi`,
      body: ({ who }) => `Karar bekleyenler: ${who}`,
    },
    open_shift_taken: {
      title: (count) => `${count} açık vardiya alındı`,
      body: ({ who }) => `${who} açık vardiya aldı`,
    },
    leave_requested: {
      title: (count) => `${count} izin talebi`,
      body: ({ who }) => `${who} izin istedi`,
    },
    leave_given_up: {
      title: (count) => `${count} izin iptal edildi`,
      body: ({ who }) => `${who} iznini iptal etti`,
    },
    auto_exit: {
      title: (count) => `${count} vardiya bitti`,
      body: ({ who, zone }) => `${who} ${fromPlace(zone)} ayrıldı`,
    },
    timeout: {
      title: (count) => `${count} vardiya 16 saat sonra kapatıldı`,
      body: ({ who }) => `${who} çıkış yapmadı`,
    },
    punch_refused: {
      title: (count) => `${count} kayıt reddedildi`,
      body: ({ who }) => `Saatlerini kontrol edin: ${who}`,
    },
    old_shift_added: {
      title: (count) => `Geçmiş bir yıla ${count} vardiya eklendi`,
      body: ({ who }) => `Eklenen vardiyaların yılını kontrol edin: ${who}`,
    },
    record_claimed: {
      title: (count) => `${count} katılma isteği`,
      body: ({ who }) => `Hesaplarını onaylayın: ${who}`,
    },
    record_taken: {
      title: (count) => `${count} hesap bağlandı`,
      body: ({ who }) => `Hesaplarını kontrol edin: ${who}`,
    },
    request_made: {
      title: (count) => `${count} düzeltme talebi`,
      body: ({ who }) => `${who} düzeltme istedi`,
    },
    own_pay_changed: {
      title: (count) => `Yöneticilerin kendi ücretinde ${count} değişiklik`,
      body: ({ who }) => `${who} kendi ücretini değiştirdi`,
    },
    own_hours_changed: {
      title: (count) => `Yöneticilerin kendi saatlerinde ${count} değişiklik`,
      body: ({ who }) => `${who} kendi saatlerini değiştirdi`,
    },
  },
};
