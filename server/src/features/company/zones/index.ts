import type { Feature } from '../../../feature';
import { archiveZone, updateZone } from './change-zone';
import { createZone } from './create-zone';
import { listZones } from './list-zones';

export const zonesFeature: Feature = {
  useCases: { listZones, createZone, updateZone, archiveZone },
};

export { everyZoneOf, zoneNamesOf, zonesInUse } from './list-zones';
