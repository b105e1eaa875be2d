import { translated } from '../translated';

export const exportProblems = translated({
  en: {
    too_many_pages: 'That is too many pages to print at once. Choose a shorter period.',
    period_open: 'This period is not locked. Lock it, or share a draft.',
    payroll_setup: 'The file still needs a payroll ID, a code or a wage.',
    puantaj_too_long: 'A puantaj covers a month at most. Choose a shorter period.',
    company_code: 'Use 2 or 3 letters or digits.',
    consultant_no: 'Use 4 to 7 digits.',
    client_no: 'Use up to 5 digits.',
    own_code: 'Use up to 40 letters from A to Z, or digits.',
    datev_code: 'Use up to 4 digits.',
    datev_payroll_id: 'DATEV takes up to 5 digits.',
    adp_payroll_id: 'ADP takes letters from A to Z and digits, with no spaces.',
  },
  tr: {
    too_many_pages: 'Tek seferde yazdırılamayacak kadar çok sayfa var. Daha kısa bir dönem seçin.',
    period_open: 'Bu dönem kilitli değil. Kilitleyin veya taslak paylaşın.',
    payroll_setup: 'Dosya için hâlâ bir sicil no, kod veya ücret gerekiyor.',
    puantaj_too_long: 'Puantaj en çok bir ayı kapsar. Daha kısa bir dönem seçin.',
    company_code: '2 veya 3 harf ya da rakam kullanın.',
    consultant_no: '4 ile 7 arasında rakam kullanın.',
    client_no: 'En çok 5 rakam kullanın.',
    own_code: 'Türkçe karakter olmadan, en çok 40 harf veya rakam kullanın.',
    datev_code: 'En çok 4 rakam kullanın.',
    datev_payroll_id: 'DATEV en çok 5 rakam kabul eder.',
    adp_payroll_id: 'ADP boşluk ve Türkçe karakter olmadan harf ve rakam kabul eder.',
  },
});
