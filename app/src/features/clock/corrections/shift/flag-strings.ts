import type { ShiftFlag } from '@attendance/domain/shifts';
import { translated } from '#i18n';

export const flagStrings = translated<Record<ShiftFlag, { title: string; body: string }>>({
  en: {
    sent_late: {
      title: 'Sent late',
      body: "A punch arrived late, as when a phone is offline, so its time is the phone's word.",
    },
    timed_out: {
      title: 'Closed after 16 hours',
      body: 'Nobody ended this shift. The scan at the end was probably forgotten.',
    },
    ended_outside: {
      title: 'Ended outside the zone',
      body: 'The phone was outside every work zone when the code was scanned.',
    },
    mock_location: {
      title: 'Simulated location',
      body: 'The phone said that its position was set by an app.',
    },
    exit_unconfirmed: {
      title: 'Unconfirmed check-out',
      body: 'No position confirmed the exit, or the app was closed and noticed it only later.',
    },
    break_unconfirmed: {
      title: 'Unconfirmed break',
      body: 'The break began without a position inside a work zone.',
    },
    offline_code: {
      title: 'Code from an offline display',
      body: 'The door display was out of contact when its code was scanned.',
    },
    not_employed: {
      title: 'Outside employment',
      body: 'It began before the hire date or after the last day. Correct the shift, or those dates in Team.',
    },
    overlong: {
      title: 'Unusually long',
      body: 'It ran over 4 hours past the schedule, or over 13 hours in all. An end may have been forgotten.',
    },
    end_unconfirmed: {
      title: 'Ended with no position',
      body: 'The printed code was scanned with no position, so it may have been a photo of it.',
    },
    end_forgotten: {
      title: 'Never ended',
      body: 'It was still open at the next arrival, so its end is a guess.',
    },
  },
  tr: {
    sent_late: {
      title: 'Geç iletildi',
      body: 'Kayıt, telefon çevrimdışıyken olduğu gibi geç ulaştı; saati telefonun bildirdiğine dayanıyor.',
    },
    timed_out: {
      title: '16 saat sonra kapatıldı',
      body: 'Bu vardiyayı kimse bitirmedi. Çıkışta kod okutmak unutulmuş olabilir.',
    },
    ended_outside: {
      title: 'Bölge dışında bitirildi',
      body: 'Kod okutulurken telefon hiçbir çalışma bölgesinde değildi.',
    },
    mock_location: {
      title: 'Sahte konum',
      body: 'Telefon, konumun bir uygulama tarafından belirlendiğini bildirdi.',
    },
    exit_unconfirmed: {
      title: 'Doğrulanmamış çıkış',
      body: 'Çıkışı doğrulayan bir konum alınamadı ya da uygulama kapalıydı ve çıkışı sonradan fark etti.',
    },
    break_unconfirmed: {
      title: 'Doğrulanmamış mola',
      body: 'Mola başlarken çalışma bölgesi içinden bir konum alınamadı.',
    },
    offline_code: {
      title: 'Çevrimdışı ekrandan kod',
      body: 'Kod okutulduğunda kapı ekranının bağlantısı yoktu.',
    },
    not_employed: {
      title: 'Çalışma dönemi dışında',
      body: 'İşe giriş tarihinden önce ya da son günden sonra başlamış. Vardiyayı veya Ekip bölümündeki tarihleri düzeltin.',
    },
    overlong: {
      title: 'Olağan dışı uzun',
      body: 'Çizelgeyi 4 saatten fazla aştı ya da 13 saatten uzun sürdü. Çıkış unutulmuş olabilir.',
    },
    end_unconfirmed: {
      title: 'Konumsuz bitirildi',
      body: 'Basılı kod konum olmadan okutuldu; kodun fotoğrafı kullanılmış olabilir.',
    },
    end_forgotten: {
      title: 'Çıkış yapılmadı',
      body: 'Bir sonraki girişte hâlâ açıktı; bitiş saati tahminidir.',
    },
  },
});
