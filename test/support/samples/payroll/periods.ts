export default {
  setPayPeriods: () => ({ body: { payCycle: { frequency: 'weekly', startsOn: '2026-03-02' } } }),
};
