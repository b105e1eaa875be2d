import { translated } from '#i18n';

export const deskStrings = translated({
  en: {
    updated: (time: string) => `Updated ${time}`,
    counts: {
      in: 'In now',
      on_break: 'On a break',
      late: 'Late',
      not_arrived: 'Not arrived',
      due_later: 'Due later',
      away: 'On leave or sick',
    },
    columns: { name: 'Employee', now: 'Now', since: 'Since', day: 'The day' },
    states: {
      in: 'In',
      on_break: 'On a break',
      not_arrived: 'Not arrived',
      clocked_out: 'Left early',
      leave: 'On leave',
      sick: 'Off sick',
    },
    scheduled: (times: string) => `Scheduled ${times}`,
  },
  tr: {
    updated: (time) => `Güncelleme ${time}`,
    counts: {
      in: 'Vardiyada',
      on_break: 'Molada',
      late: 'Geciken',
      not_arrived: 'Gelmeyen',
      due_later: 'Sonra gelecek',
      away: 'İzinli, raporlu',
    },
    columns: { name: 'Çalışan', now: 'Durum', since: 'Giriş', day: 'Gün' },
    states: {
      in: 'Vardiyada',
      on_break: 'Molada',
      not_arrived: 'Gelmedi',
      clocked_out: 'Erken çıktı',
      leave: 'İzinli',
      sick: 'Raporlu',
    },
    scheduled: (times) => `Planlanan ${times}`,
  },
});
