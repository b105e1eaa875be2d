import { NINE_TO_FIVE } from '../../working-hours';

const NEXT_WEEK = { from: '2026-03-23', to: '2026-03-29' };
const draft = ({ employee: { memberId } }) => ({
  body: { days: [{ memberId, date: '2026-03-25', blocks: [NINE_TO_FIVE] }] },
});

export default {
  saveRotaDraft: draft,
  copyRota: () => ({ body: { from: '2026-03-16', to: '2026-03-23' } }),
  async publishRota(workplace) {
    await workplace.manager.call('saveRotaDraft', draft(workplace));
    return { body: NEXT_WEEK };
  },
  async discardRotaDrafts(workplace) {
    await workplace.manager.call('saveRotaDraft', draft(workplace));
    return { body: NEXT_WEEK };
  },
  previewPublishing: () => ({ query: { from: '2026-03-16', to: '2026-03-22' } }),
  getRotaForecast: () => ({ query: NEXT_WEEK }),
  setWorkLimits: () => ({ body: { minRestMinutes: 660, maxDaysInRow: 6 } }),
  setNamedShifts: () => ({ body: { items: [{ name: 'Day', ...NINE_TO_FIVE }] } }),
};
