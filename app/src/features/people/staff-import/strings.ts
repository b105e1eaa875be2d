import { IMPORT_LIMITS } from '@attendance/contract';
import { plural, translated } from '#i18n';

export const strings = translated({
  en: {
    title: 'Import staff',
    intro: 'Bring your staff list',
    introBody:
      'An Excel, CSV or TSV file with a row for each person. You see what would change before anything is saved.',
    template: 'Get the template',
    columns: 'Columns, in any order',
    details: {
      displayName: 'Name',
      email: 'E-mail',
      hourlyRate: 'Hourly rate',
      payrollId: 'Payroll id',
    },
    detailHints: {
      displayName: 'The only one that is needed',
      email: 'Lets them join without an invite code',
      hourlyRate: 'A changed rate counts from today, or from a day that you choose',
      payrollId: 'Tells namesakes apart, and goes into payroll files',
    },
    choose: 'Choose a file',
    chooseAgain: 'Choose another file',
    tooLarge: `A file can be ${IMPORT_LIMITS.megabytes} MB at most.`,
    problems: (count: number) => `${plural(count, 'problem', 'problems')} to fix`,
    problemsHint:
      'Nothing was imported. Fix these in the file and choose it again, or match the columns by hand.',
    place: (row: number, column: string) => `Row ${row} · ${column}`,
    outcomes: { added: 'New', updated: 'Changed', unchanged: 'Same' },
    staysRemoved: 'Stays removed',
    apply: (count: number) => `Import ${plural(count, 'person', 'people')}`,
    nothingNew: 'The team already matches this file.',
    done: (added: number, updated: number) => `${added} added, ${updated} changed`,
  },
  tr: {
    title: 'Personeli içe aktar',
    intro: 'Personel listenizi yükleyin',
    introBody:
      'Her kişi için bir satır içeren Excel, CSV veya TSV dosyası. Kaydetmeden önce neyin değişeceğini görürsünüz.',
    template: 'Şablonu indir',
    columns: 'Sütunlar (sırası önemli değil)',
    details: {
      displayName: 'Ad Soyad',
      email: 'E-posta',
      hourlyRate: 'Saatlik Ücret',
      payrollId: 'Sicil No',
    },
    detailHints: {
      displayName: 'Zorunlu olan tek sütun',
      email: 'Davet kodu olmadan katılmalarını sağlar',
      hourlyRate: 'Değişen ücret bugünden veya seçeceğiniz günden itibaren geçerli olur',
      payrollId: 'Adaşları ayırır, bordro dosyalarında yer alır',
    },
    choose: 'Dosya seç',
    chooseAgain: 'Başka dosya seç',
    tooLarge: `Dosya en çok ${IMPORT_LIMITS.megabytes} MB olabilir.`,
    problems: (count: number) => `Düzeltilmesi gereken ${count} sorun var`,
    problemsHint:
      'Hiçbir şey aktarılmadı. Bunları dosyada düzeltip dosyayı yeniden seçin veya sütunları elle eşleştirin.',
    place: (row: number, column: string) => `${row}. satır · ${column}`,
    outcomes: { added: 'Yeni', updated: 'Değişen', unchanged: 'Aynı' },
    staysRemoved: 'Çıkarılmış kalır',
    apply: (count: number) => `${count} kişiyi aktar`,
    nothingNew: 'Ekip zaten bu dosyayla aynı.',
    done: (added: number, updated: number) => `${added} kişi eklendi, ${updated} kişi güncellendi`,
  },
});
