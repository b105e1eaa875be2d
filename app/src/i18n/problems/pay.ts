import { translated } from '../translated';

export const payProblems = translated({
  en: {
    rate_format: 'Enter a rate of 0 or more, with up to 10 digits and 4 decimal places.',
    multiplier_range: 'Use 1 to 5, with up to 2 decimal places.',
    threshold_too_long: 'A day has 24 hours, and a week 168.',
    not_whole_minutes: 'Enter hours in whole minutes, such as 40, 7.5 or 7:20.',
    day_not_ended: 'Only days that have ended, their night shifts included, can be locked.',
    needs_review: 'Some things in these days need a decision first. See Review.',
    open_shifts: 'A shift in these days is still running. Lock once it has ended.',
    unreviewed_shifts: 'Some shifts in these days need review first.',
    open_requests: 'Some requests about these days are waiting for an answer.',
    refused_punches: 'Some refused punches in these days need a decision first.',
    missing_rates: 'Someone has overtime in these days but no hourly rate.',
  },
  tr: {
    rate_format: 'En çok 10 basamaklı ve 4 ondalıklı, eksi olmayan bir ücret girin.',
    multiplier_range: '1 ile 5 arasında, en çok 2 ondalıklı bir sayı girin.',
    threshold_too_long: 'Bir günde 24, bir haftada 168 saat vardır.',
    not_whole_minutes: 'Süreyi tam dakika edecek şekilde girin: 40; 7,5 veya 7:20 gibi.',
    day_not_ended: 'Yalnızca gece vardiyaları dahil sona ermiş günler kilitlenebilir.',
    needs_review: 'Bu günlerde karar bekleyen kayıtlar var. Önce İnceleme ekranına bakın.',
    open_shifts: 'Bu günlerde hâlâ süren bir vardiya var. Bittikten sonra kilitleyin.',
    unreviewed_shifts: 'Bu günlerdeki bazı vardiyaların önce incelenmesi gerekiyor.',
    open_requests: 'Bu günlerle ilgili yanıt bekleyen talepler var.',
    refused_punches: 'Bu günlerde kabul edilmeyen ve karar bekleyen giriş veya çıkışlar var.',
    missing_rates: 'Bu günlerde fazla mesaisi olup saatlik ücreti girilmemiş kişiler var.',
  },
});
