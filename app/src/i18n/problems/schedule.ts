import { MAX_PATTERNS } from '@attendance/contract';
import { translated } from '../translated';

export const scheduleProblems = translated({
  en: {
    equal_times: "The end can't be the same as the start.",
    not_hours: 'Type hours such as 9-17, 9a-5p or 9-12 14-18.',
    ambiguous_hours: 'Morning or afternoon? Type it like 2-9p, 14-21 or 02-09.',
    break_incomplete: 'A break needs a start and an end.',
    break_outside_block: 'The break must lie inside these hours.',
    blocks_overlap: 'These hours overlap other working hours.',
    limit_of_day: 'Enter more than 0 and at most 24 hours, or leave it empty.',
    limit_of_week: 'Enter more than 0 and at most 168 hours, or leave it empty.',
    limit_of_days: 'Enter a whole number from 1 to 31, or leave it empty.',
    not_employed: 'They are not employed on that day.',
    overlaps_other_day: 'These hours overlap those of the day before or after.',
    days_required: 'Enter the hours, or choose a pattern.',
    date_in_past: 'Choose today or later. Past days keep the hours they had.',
    too_many_patterns: `A company can have ${MAX_PATTERNS} patterns. Delete one first.`,
    pattern_length_fixed:
      "A pattern's length can't change once people have been given it. Add a new pattern instead.",
    pattern_deleted:
      'The entry before this one is a pattern that was deleted. Keep this entry and its date, and correct its hours instead.',
    pattern_in_use: 'People still follow this pattern. Give them other hours first.',
  },
  tr: {
    equal_times: 'Bitiş, başlangıçla aynı olamaz.',
    not_hours: 'Saatleri 9-17, 9.30-18 ya da 9-12 14-18 gibi yazın.',
    ambiguous_hours: 'Gece mi, öğleden sonra mı? 14-21 ya da 02-09 gibi yazın.',
    break_incomplete: 'Molanın başlangıcı da bitişi de gerekli.',
    break_outside_block: 'Mola bu saatlerin içinde olmalı.',
    blocks_overlap: 'Bu saatler başka çalışma saatleriyle çakışıyor.',
    limit_of_day: 'Sıfırdan büyük, en çok 24 saat girin ya da boş bırakın.',
    limit_of_week: 'Sıfırdan büyük, en çok 168 saat girin ya da boş bırakın.',
    limit_of_days: '1 ile 31 arasında bir tam sayı girin ya da boş bırakın.',
    not_employed: 'Kişi o gün şirkette çalışmıyor.',
    overlaps_other_day: 'Bu saatler önceki ya da sonraki günün saatleriyle çakışıyor.',
    days_required: 'Saatleri girin veya bir düzen seçin.',
    date_in_past: 'Bugünü ya da sonrasını seçin. Geçmiş günlerin saatleri değişmez.',
    too_many_patterns: `Bir şirketin en çok ${MAX_PATTERNS} vardiya düzeni olabilir. Önce birini silin.`,
    pattern_length_fixed:
      'Çalışanlara atanmış bir düzenin uzunluğu değiştirilemez. Yeni bir düzen ekleyin.',
    pattern_deleted:
      'Bundan önceki kayıt, silinmiş bir düzene ait. Bu kaydı ve tarihini koruyup saatlerini düzeltin.',
    pattern_in_use: 'Bu düzende hâlâ çalışanlar var. Önce onlara başka saatler atayın.',
  },
});
