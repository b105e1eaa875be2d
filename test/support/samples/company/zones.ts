import { DEPO } from '../../workplace';

export default {
  createZone: () => ({ body: DEPO }),
  updateZone: ({ zone }) => ({ params: { id: zone.id }, body: { radiusM: 150 } }),
  archiveZone: ({ zone }) => ({ params: { id: zone.id } }),
};
