import { IMPORT_LIMITS, MAX_MEMBERS } from '@attendance/contract';
import { translated } from '../translated';

export const memberProblems = translated({
  en: {
    sole_manager:
      'A company needs a manager who is not leaving. Make someone else one first, or delete the company.',
    account_required: 'Only someone with an account can have this role.',
    account_deleted: "This person's details were erased, so their record can't change.",
    in_another_company: 'This person is in another company now, and must leave it first.',
    nothing_to_restore: 'This company can no longer be restored.',
    hire_date_out_of_range: 'Use a date from 1940 to 2099.',
    hired_before_return: 'Give the day of their return, which is after the day that they left.',
    last_day_required: 'Someone who was removed has a last day. Restore them instead.',
    accountant_on_rota: 'An accountant works no shifts. Change their role first.',
    not_claimed: 'Nobody is asking for this record any more.',
    not_linkable: 'One of the two must have no account, and the other no removed or deleted one.',
    has_records:
      'This record has an account, shifts or pay, or is in a locked period. Merge or remove it instead.',
    too_many_members: `A company can hold ${MAX_MEMBERS.toLocaleString('en')} people.`,
    taken: 'Someone else in the team has this.',
    taken_by_removed: 'A removed person has this. Restore them, or change theirs.',
    not_utf8:
      'The text is not UTF-8, so names would be garbled. In Excel, choose Save As and then "CSV UTF-8" or ".xlsx".',
    not_a_workbook:
      'This file can\'t be read. Save it as ".xlsx" with no password, or as "CSV UTF-8".',
    no_header:
      'No column of names was found. Put "Name" above the names, or start from the template.',
    no_people: 'There is nobody under the header.',
    too_many_rows: `A file can hold ${IMPORT_LIMITS.people} rows. Split it.`,
    unpacks_too_large: 'This workbook is too large. Copy the staff list into a new one.',
    column_twice: 'Another column means the same. Keep one of them.',
    unclosed_quote: 'A quotation mark opens on this row and never closes.',
    extra_cells:
      'The row has more cells than the header. Put quotation marks around a value with a comma.',
    cell_error:
      'The spreadsheet made a date, an error or a rounded number of this. Type it in as text.',
    garbled_text: 'Some letters were lost when the file was saved. Type them again.',
    date_order_unknown: 'Either number could be the month. Say above which comes first.',
    year_unclear: 'Either end could be the year. Write it with four digits.',
    hire_date_locked: 'This hire date would change days that are locked.',
    name_missing: 'The name is missing.',
    text_too_long: 'A name can have 80 characters, and a payroll id 64.',
    rate_not_hourly:
      'This rate is not for an hour. Give an hourly rate, or put a salary under “Monthly salary”.',
    pay_unit_unknown:
      'It is not clear what this rate is for. Write "Hour" as its unit, or leave the rate empty.',
    near_match: 'A row looks like someone in the team. Choose the file again, and say who it is.',
    listed_twice: 'Another row is about the same person.',
    ambiguous_name:
      'Several people have this name. Give each a payroll id or an e-mail address, here and in Team.',
  },
  tr: {
    sole_manager:
      'Şirkette ayrılmayacak bir yönetici kalmalı. Önce başka birini yönetici yapın veya şirketi silin.',
    account_required: 'Yalnızca hesabı olan biri bu rolü alabilir.',
    account_deleted: 'Bu kişinin bilgileri silindiği için kaydı değiştirilemez.',
    in_another_company: 'Bu kişi şu anda başka bir şirkette; önce oradan ayrılması gerekir.',
    nothing_to_restore: 'Bu şirket artık geri getirilemez.',
    hire_date_out_of_range: '1940 ile 2099 arasında bir tarih yazın.',
    hired_before_return: 'Ayrıldığı günden sonra, işe döndüğü günü yazın.',
    last_day_required: 'Çıkarılan birinin son günü olmalıdır. Bunun yerine onu geri alın.',
    accountant_on_rota: 'Muhasebeci vardiyada çalışmaz. Önce rolünü değiştirin.',
    not_claimed: 'Bu kaydı artık isteyen yok.',
    not_linkable:
      'Kayıtlardan birinin hesabı olmamalı; diğerinin hesabı çıkarılmış veya silinmiş olmamalı.',
    has_records:
      'Bu kaydın hesabı, vardiyası veya ödemesi var ya da kilitli bir dönemde yer alıyor. Birleştirin veya şirketten çıkarın.',
    too_many_members: `Bir şirkette en çok ${MAX_MEMBERS.toLocaleString('tr')} kişi olabilir.`,
    taken: 'Bu, ekipte başka birine ait.',
    taken_by_removed: 'Bu, çıkarılmış birine ait. Onu geri alın veya kaydını değiştirin.',
    not_utf8:
      'Metin UTF-8 olmadığı için adlar bozulurdu. Excel\'de Farklı Kaydet\'ten "CSV UTF-8" veya ".xlsx" seçin.',
    not_a_workbook: 'Dosya okunamıyor. Parolasız ".xlsx" veya "CSV UTF-8" olarak kaydedin.',
    no_header: 'Adların sütunu bulunamadı. Adların üstüne "Ad Soyad" yazın veya şablonu kullanın.',
    no_people: 'Başlığın altında kimse yok.',
    too_many_rows: `Bir dosyada en çok ${IMPORT_LIMITS.people} satır olabilir. Dosyayı bölün.`,
    unpacks_too_large: 'Çalışma kitabı çok büyük. Personel listesini yeni bir dosyaya kopyalayın.',
    column_twice: 'Aynı anlama gelen başka bir sütun var. Yalnızca birini bırakın.',
    unclosed_quote: 'Bu satırda açılan tırnak işareti kapanmıyor.',
    extra_cells: 'Satırda başlıktakinden fazla hücre var. Virgül içeren değeri tırnak içine alın.',
    cell_error:
      'Tablo programı bunu tarihe, hataya veya yuvarlanmış sayıya çevirmiş. Metin olarak yazın.',
    garbled_text: 'Dosya kaydedilirken bazı harfler bozulmuş. Yeniden yazın.',
    date_order_unknown: 'İki sayı da ay olabilir. Hangisinin önce geldiğini yukarıda seçin.',
    year_unclear: 'Yıl başta da sonda da olabilir. Yılı dört haneli yazın.',
    hire_date_locked: 'Bu işe giriş tarihi kilitli günleri değiştirir.',
    name_missing: 'Ad yazılmamış.',
    text_too_long: 'Ad en çok 80, sicil no en çok 64 karakter olabilir.',
    rate_not_hourly:
      'Bu ücret saatlik değil. Saatlik ücreti yazın veya maaşı “Aylık Maaş” altına taşıyın.',
    pay_unit_unknown:
      'Ücretin birimi anlaşılmıyor. Birim olarak "Saat" yazın veya ücreti boş bırakın.',
    near_match: 'Bir satır ekipteki birine benziyor. Dosyayı yeniden seçip kim olduğunu belirtin.',
    listed_twice: 'Aynı kişi başka bir satırda da var.',
    ambiguous_name:
      'Bu adda birden fazla kişi var. Her birine burada ve Ekip bölümünde sicil no veya e-posta yazın.',
  },
});
