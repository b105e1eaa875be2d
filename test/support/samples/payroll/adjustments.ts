import { PRESETS } from '@attendance/domain/pay';

const bonusFor = ({ employee: { memberId } }) => ({
  body: { memberId, date: '2026-03-16', amount: '250', reason: 'Bonus' },
});

async function missedMeal({ manager, employee: { memberId } }) {
  await manager.call('setPayRules', { body: { ...PRESETS.california, from: '2026-03-01' } });
  // Within one day in Istanbul, and in the benchmark's Los Angeles.
  const times = { startAt: '2026-03-08T12:00Z', endAt: '2026-03-08T19:00Z' };
  await manager.call('addShift', { body: { memberId, ...times, reason: 'From paper' } });
  return { body: { memberId, date: '2026-03-08', reason: 'She chose to work through' } };
}

export default {
  listAdjustments: ({ employee: { memberId } }) => ({ query: { month: '2026-03', memberId } }),
  addAdjustment: bonusFor,
  async removeAdjustment(workplace) {
    const { id } = await workplace.manager.call('addAdjustment', bonusFor(workplace));
    return { params: { id } };
  },
  waiveMeal: missedMeal,
  async removeMealWaiver(workplace) {
    const { body } = await missedMeal(workplace);
    await workplace.manager.call('waiveMeal', { body });
    return { params: { id: body.memberId, date: body.date } };
  },
};
