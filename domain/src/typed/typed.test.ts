import { describe, expect, it } from 'vitest';
import { filterByText } from './fold-text';
import { readDate } from './read-date';
import { readDecimal } from './read-decimal';
import { readPoint } from './read-point';
import { readTime } from './read-time';
import { withHalf } from './twelve-hours';

const ISTANBUL = { value: { lat: 41.0082, lng: 28.9784 } };

describe.each([
  [readDecimal, { value: '12.5' }, ['12,50', '12.50', ' 12.5 ', '₺12,50', '12,50 TL', '$ 12.5000']],
  [
    readDecimal,
    { value: '1250.5' },
    ['1.250,50', '1,250.50', '1 250,5', '1\u00a0250.5', "1'250.50"],
  ],
  [readDecimal, { value: '1250000' }, ['1,250,000', '1.250.000']],
  [readDecimal, { value: '0.125' }, ['0,125', '.125']],
  [readDecimal, { reason: 'ambiguous_number' }, ['1,250', '1.250', '₺10.125']],
  [readDecimal, { reason: 'not_a_number' }, ['', '-5', '1e3', '12 50', '1,2,3', '12k', '1.250.50']],
  [
    readTime,
    { value: '09:00' },
    ['9', '9:00', '09.00', '0900', '900', '9,00', '9 am', '9:00 A.M.'],
  ],
  [readTime, { value: '17:30' }, ['17:30', '5:30pm', '1730', '17h30']],
  [readTime, { value: '00:00' }, ['0', '24:00', '12 am']],
  [readTime, { reason: 'not_a_time' }, ['', '9.5', '24:01', '9:60', '13 pm', 'noon']],
  [
    readDate,
    { value: '2026-03-17' },
    [
      '2026-03-17',
      '2026/3/17',
      '17.03.2026',
      '17/3/2026',
      '3/17/2026',
      '17 Mart 2026',
      'March 17th, 2026',
    ],
  ],
  [readDate, { value: '2026-02-01' }, ['1.2.2026', '1 ŞUBAT 2026', '1 Feb 2026']],
  [readDate, { reason: 'ambiguous_date' }, ['01/02/2026', '1-2-2026']],
  [readDate, { reason: 'not_a_date' }, ['', '2026-02-30', '17.03.26', '17 Smarch 2026', '1 2']],
  [
    readPoint,
    ISTANBUL,
    [
      '41.0082, 28.9784',
      '41.0082,28.9784',
      '41,0082 28,9784',
      '41,0082; 28,9784',
      '41,0082, 28,9784',
      '(41.0082, 28.9784)',
      '41.0082° N, 28.9784° E',
      'https://maps.example/@41.0082,28.9784,17z',
      'https://www.google.com/maps/place/Depo/@41.0101,28.9712,15z/data=!3m1!4b1!8m2!3d41.0082!4d28.9784!16s%2Fg',
      'https://www.google.com/maps/place/Depo/@41.01,28.97,15z/data=!8m2!3d40.5!4d29.1!3m4!8m2!3d41.0082!4d28.9784',
      'https://www.google.com/maps/search/41.0082,+28.9784/@41.01,28.97,15z',
      'https://www.google.com/maps/search/?api=1&query=41.0082%2C28.9784',
      'https://maps.google.com/?ll=41.01,28.97&q=41.0082,28.9784',
      'https://maps.apple.com/?sll=41.01,28.97&ll=41.0082,28.9784&q=Depo',
      'https://maps.apple.com/place?center=41.01,28.97&coordinate=41.0082%2C28.9784&name=%C',
      'https://www.openstreetmap.org/?mlat=41.0082&mlon=28.9784#map=15/41.01/28.97',
      'https://www.openstreetmap.org/#map=17/41.0082/28.9784',
      'https://www.bing.com/maps?cp=41.01%7E28.97&sp=point.41.0082_28.9784_Depo',
      'https://yandex.com.tr/harita/?ll=28.97%2C41.01&whatshere%5Bpoint%5D=28.9784%2C41.0082',
      'https://yandex.com.tr/harita/11508/istanbul/?ll=28.9784%2C41.0082&z=17',
      'geo:41.0082,28.9784',
    ],
  ],
  [
    readPoint,
    { value: { lat: -33.5, lng: -70.25 } },
    ['-33.5, −70.25', `33°30'00.0"S 70°15'00.0"W`],
  ],
  [readPoint, { reason: 'link_without_position' }, ['https://maps.app.goo.gl/Depo42']],
  [
    readTime,
    { reason: 'ambiguous_time' },
    ['5', '5:30', '1230'].map((text) => withHalf(text, undefined)),
  ],
  [
    readTime,
    { value: '17:30' },
    [withHalf('530', 'PM'), withHalf('17.30', 'AM'), withHalf('5:30p', 'AM')],
  ],
  [readTime, { value: '00:15' }, [withHalf('12:15', 'AM'), withHalf('0015', 'PM')]],
  [readPoint, { reason: 'not_a_position' }, ['', '41.0082', '41,0082', '91, 28', 'Depo']],
])('%#', (read, reading, spellings) => {
  it.each(spellings)(`${read.name} takes "%s" as ${JSON.stringify(reading)}`, (typed) => {
    expect(read(typed)).toEqual(reading);
  });
});

it('finds a name whatever its case, accents or word order', () => {
  expect(filterByText(['Ayşe Işık', 'İpek Öz'], 'ISIK ayse', (name) => name)).toEqual([
    'Ayşe Işık',
  ]);
});
