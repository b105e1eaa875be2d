import { MAX_BALANCE, MAX_LEAVE_TYPES } from '@attendance/contract';
import { translated } from '../translated';

export const leaveProblems = translated({
  en: {
    leave_overlap: 'One of these days has leave, or a request for it, already.',
    over_balance: 'That is more than is left. Ask for fewer days, or for another type.',
    type_not_offered: 'This type of leave is no longer offered.',
    too_much_leave: 'That is too much at once. Choose fewer people or days.',
    too_many_leave_types: `A company can have ${MAX_LEAVE_TYPES} types of leave.`,
    leave_type_name_taken: 'Another type has this name.',
    balance_unit_in_use:
      'Balances of this type have been set, so it must go on counting as it does. Add a new type instead.',
    not_a_balance: 'Not a balance. Write days such as 12.5, or hours such as 7:30.',
    balance_of_what: 'Title the column with the name of a type of leave that has a balance.',
    no_balance: 'This type of leave has no balance.',
    before_balance_starts: 'The balance had not started by then. Choose a later day.',
    balance_range: `Enter at most ${MAX_BALANCE.days} days.`,
    hours_of_a_day: 'Enter up to 24 hours, such as 2.5 or 2:30.',
    two_places: 'Use at most 2 decimal places.',
    day_of_year: 'Choose a day of the year.',
    step_repeated: 'Two steps begin after the same number of years.',
    sgk_code: 'An SGK code has two digits, such as 01.',
    not_leaving: 'Set their last day first.',
    already_paid_out: 'This balance has been paid already.',
  },
  tr: {
    leave_overlap: 'Bu günlerden birinde zaten izin ya da izin talebi var.',
    over_balance: 'Kalan izin yetmiyor. Daha az gün ya da başka bir tür seçin.',
    type_not_offered: 'Bu izin türü artık kullanılmıyor.',
    too_much_leave: 'Tek seferde bu kadarı girilemez. Daha az kişi ya da gün seçin.',
    too_many_leave_types: `Bir şirkette en çok ${MAX_LEAVE_TYPES} izin türü olabilir.`,
    leave_type_name_taken: 'Bu adda başka bir tür var.',
    balance_unit_in_use:
      'Bu tür için bakiye girildiğinden sayım biçimi değişemez. Yeni bir tür ekleyin.',
    not_a_balance: 'Bakiye okunamadı. Gün için 12,5, saat için 7:30 gibi yazın.',
    balance_of_what: 'Sütun başlığına, bakiyesi olan bir izin türünün adını yazın.',
    no_balance: 'Bu izin türünün bakiyesi yok.',
    before_balance_starts: 'Bakiye o tarihte henüz başlamamıştı. Daha sonraki bir günü seçin.',
    balance_range: `En çok ${MAX_BALANCE.days} gün girin.`,
    hours_of_a_day: 'En çok 24 saat girin, örneğin 2,5 ya da 2:30.',
    two_places: 'En çok 2 ondalık basamak kullanın.',
    day_of_year: 'Yılın bir gününü seçin.',
    step_repeated: 'İki kademe aynı yılda başlıyor.',
    sgk_code: 'SGK kodu iki rakamdır, örneğin 01.',
    not_leaving: 'Önce son iş gününü girin.',
    already_paid_out: 'Bu bakiye zaten ödendi.',
  },
});
