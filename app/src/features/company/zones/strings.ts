import { MAX_RADIUS_M, MIN_RADIUS_M } from '@attendance/domain/zones';
import { translated } from '#i18n';

export const strings = translated({
  en: {
    zones: 'Zones',
    add: 'Add zone',
    edit: 'Edit zone',
    emptyTitle: 'No zones yet',
    emptyBody:
      'A zone is a circle around a workplace. People start a shift inside it, and are checked out when they leave.',
    radiusOf: (metres: number) => `${metres} m radius`,
    name: 'Zone name',
    radius: 'Radius in metres',
    radiusHint: `From ${MIN_RADIUS_M} to ${MAX_RADIUS_M}. Phones notice an exit best at 100 or more.`,
    centre: 'Latitude, longitude',
    centreHint: 'Paste coordinates or a link from any map app.',
    map: 'Map. Tap to place the zone.',
    tapMap: 'Tap the map to place the zone',
    mapFailed: "The map couldn't load",
    mapFailedBody: 'Type the coordinates below, or use your position.',
    useMyPosition: 'Use my position',
    noPermission:
      "Location isn't allowed for this app. Allow it in the device's or browser's settings, or type the coordinates.",
    noFix: "Couldn't find your position. Try by a window, or type the coordinates.",
    vagueFix: (metres: number) => `Your position may be off by ${metres} m. Check the pin.`,
    save: 'Save zone',
    delete: 'Delete zone',
    deleteTitle: (name: string) => `Delete ${name}?`,
    deleteBody: 'Nobody will be able to start a shift there. Past shifts keep its name.',
    andMore: (count: number) => ` and ${count} more`,
    onShiftHere: (names: string) => `On shift here now: ${names}`,
    shiftsGoOn: 'Their shifts go on, but leaving will no longer check them out.',
    displaysHere: (names: string) => `Door displays here: ${names}`,
    displaysHereBody:
      'Move them to another zone, or shifts that start at their kiosks will have none.',
    lastZone: 'This is your only zone',
    onlyQrLeft: 'People can still start by QR code, from anywhere.',
    noStartLeft:
      'Nobody can start a shift from a phone, even by QR code, until you add a zone or allow QR without location.',
    unused: 'Nobody is on shift here, and no door display uses it.',
  },
  tr: {
    zones: 'Bölgeler',
    add: 'Bölge ekle',
    edit: 'Bölgeyi düzenle',
    emptyTitle: 'Henüz bölge yok',
    emptyBody:
      'Bölge, iş yerinin çevresindeki bir dairedir. Vardiya bu dairenin içinde başlar, dışına çıkılınca biter.',
    radiusOf: (metres: number) => `${metres} m yarıçap`,
    name: 'Bölge adı',
    radius: 'Yarıçap (metre)',
    radiusHint: `${MIN_RADIUS_M} ile ${MAX_RADIUS_M} arası. Telefonlar çıkışı en iyi 100 ve üzerinde algılar.`,
    centre: 'Enlem, boylam',
    centreHint: 'Bir harita uygulamasından koordinat ya da bağlantı yapıştırın.',
    map: 'Harita. Bölgeyi yerleştirmek için dokunun.',
    tapMap: 'Yerleştirmek için haritaya dokunun',
    mapFailed: 'Harita yüklenemedi',
    mapFailedBody: 'Koordinatları aşağıya yazın veya konumunuzu kullanın.',
    useMyPosition: 'Konumumu kullan',
    noPermission:
      'Bu uygulamanın konum izni yok. Cihaz veya tarayıcı ayarlarından izin verin ya da koordinatları yazın.',
    noFix: 'Konumunuz bulunamadı. Pencere kenarında deneyin veya koordinatları yazın.',
    vagueFix: (metres: number) =>
      `Konumunuz ${metres} m kadar sapmış olabilir. İşareti kontrol edin.`,
    save: 'Bölgeyi kaydet',
    delete: 'Bölgeyi sil',
    deleteTitle: (name: string) => `${name} silinsin mi?`,
    deleteBody: 'Artık kimse burada vardiya başlatamaz. Geçmiş vardiyalarda adı kalır.',
    andMore: (count: number) => ` ve ${count} tane daha`,
    onShiftHere: (names: string) => `Şu an burada vardiyada: ${names}`,
    shiftsGoOn: 'Vardiyaları sürer, ancak bölgeden ayrılınca artık kendiliğinden bitmez.',
    displaysHere: (names: string) => `Buradaki kapı ekranları: ${names}`,
    displaysHereBody:
      'Başka bir bölgeye taşıyın; yoksa kiosklarında başlayan vardiyalar bölgesiz kalır.',
    lastZone: 'Bu tek bölgeniz',
    onlyQrLeft: 'Vardiya QR koduyla her yerden başlatılabilir.',
    noStartLeft:
      'Bölge ekleyene veya konumsuz QR’a izin verene kadar kimse telefondan, QR koduyla bile vardiya başlatamaz.',
    unused: 'Burada vardiyada kimse yok ve hiçbir kapı ekranı bu bölgeyi kullanmıyor.',
  },
});
