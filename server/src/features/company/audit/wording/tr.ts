import { isUnlocking, type AuditStrings, type EntryFacts } from './audit-strings';
import { fields, words } from './tr-fields';

// A suffix depends on how its word is spoken, so no sentence here puts one on a name or a date.
const theirs =
  (thing: string) =>
  ({ who, isOwn }: EntryFacts): string => {
    if (!who) return `şirketin ${thing}`;
    return isOwn ? `kendi ${thing}` : `${who} adlı kişinin ${thing}`;
  };
const named =
  (thing: string) =>
  ({ name }: EntryFacts): string =>
    `${name} ${thing}`;
const did =
  (verb: string) =>
  (subject: string): string =>
    `${subject} ${verb}`;

export const tr: AuditStrings = {
  locale: 'tr',
  formerEmployee: 'Eski çalışan',
  deletedMember: 'Silinen kişi',
  server: 'Sunucu',
  unnamedKey: 'Eski anahtar',
  key: (name, maker) => `“${name}” API anahtarı (${maker})`,
  sentence: (actor, deed) => `${actor}, ${deed}`,
  subjects: {
    wage: theirs('ücretini'),
    pay_rules: () => 'ücret kurallarını',
    holiday: named('tatilini'),
    job: named('görevini'),
    adjustment: theirs('ücret düzeltmesini'),
    meal_waiver: theirs('yemek molası feragatini'),
    timesheet: theirs('saatlerini'),
    approval: theirs('saatlerinin onayını'),
    lock: () => 'kilidi',
    shift: theirs('vardiyasını'),
    request: theirs('talebini'),
    refused_punch: theirs('reddedilen giriş-çıkış kaydını'),
    hours: theirs('çalışma saatlerini'),
    pattern: named('vardiya düzenini'),
    pattern_days: () => 'bir vardiya düzeninin günlerini',
    day: theirs('çalışma planını'),
    leave: theirs('iznini'),
    leave_type: named('izin türünü'),
    balance: theirs('izin bakiyesini'),
    yearly_days: theirs('yıllık izin hakkını'),
    no_show: theirs('devamsızlığını'),
    open_shift: () => 'bir açık vardiyayı',
    cover_request: (facts) =>
      theirs(facts.after?.kind === 'claim' ? 'açık vardiya isteğini' : 'vardiya değişimini')(facts),
    unavailability: theirs('çalışamadığı zamanı'),
    calendar: theirs('takvim adresini'),
    balances_csv: () => 'izin bakiyelerini',
    member: theirs('kaydını'),
    records: (facts) => `${facts.name} adlı ikinci kayıt ile ${theirs('kaydını')(facts)}`,
    account: theirs('hesabını'),
    team: named('ekibini'),
    supervision: theirs('ekip sorumluluğunu'),
    pin: theirs('kiosk PIN kodunu'),
    invite: () => 'davet kodunu',
    company: () => 'şirket ayarlarını',
    zone: named('bölgesini'),
    qr_code: () => 'sabit QR kodu',
    display: named('kapı ekranını'),
    pairing_code: named('kapı ekranının eşleştirme kodunu'),
    api_key: named('API anahtarını'),
    report_csv: () => 'özet CSV dosyasını',
    payroll_csv: () => 'bordro CSV dosyasını',
    payroll_file: () => 'bordro dosyasını',
    payroll_settings: () => 'bordro dosyası ayarlarını',
    work_limits: () => 'çalışma süresi sınırlarını',
    payroll_name: theirs('bordrodaki adını'),
    workbook: () => 'Excel dosyasını',
    timesheets: (facts) => theirs(facts.who ? 'puantajını' : 'puantajlarını')(facts),
    audit_log: theirs('işlem geçmişini'),
  },
  verbs: {
    added: did('ekledi'),
    confirmed: did('teyit etti'),
    accepted: did('kabul etti'),
    changed: did('değiştirdi'),
    removed: did('kaldırdı'),
    set: did('belirledi'),
    imported: did('içe aktardı'),
    approved: did('onayladı'),
    declined: did('reddetti'),
    cancelled: did('iptal etti'),
    dismissed: did('yok saydı'),
    voided: did('geçersiz saydı'),
    restored: did('geri getirdi'),
    linked: did('birleştirdi'),
    renewed: did('yeniledi'),
    revoked: did('iptal etti'),
    erased: did('kişisel bilgilerden arındırdı'),
    downloaded: did('indirdi'),
    joined: () => 'şirkete katıldı',
    left: () => 'şirketten ayrıldı',
  },
  requested: did('talep etti'),
  deeds: {
    'company.added': ({ name }) => `${name} şirketini kurdu`,
    'company.removed': () => 'şirketi sildi',
    'company.restored': () => 'şirketi geri getirdi',
    'member.removed': () => 'vardiyası ve ödemesi olmayan bir kişiyi sildi',
    'account.removed': () => 'hesabını sildi',
    'lock.changed': (facts) =>
      isUnlocking(facts) ? 'günlerin kilidini açtı' : 'günleri kilitledi',
  },
  from: (subject, date) => `${subject} ${date} tarihinden itibaren`,
  on: (subject, days) => `${days} için ${subject}`,
  fields,
  words,
  values: {
    none: 'yok',
    yes: 'evet',
    no: 'hayır',
    given: 'var',
    changed: 'değişti',
    dayOff: 'boş',
    theStart: 'en baştan',
  },
  duration: (hours, minutes) =>
    [hours && `${hours} sa`, (minutes || !hours) && `${minutes} dk`].filter(Boolean).join(' '),
  dayOfCycle: (position) => `${position}. gün`,
};
