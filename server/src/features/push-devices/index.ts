import type { Feature } from '../../feature';
import { PUSH_SERVICES } from '../../ports/push-services';
import { addressPushesJob } from './address-pushes';
import { deliverPushesJob } from './deliver-pushes';
import { getWebPushKey, registerPushDevice } from './register-push-device';
import { sweepPushDevicesJob } from './sweep-push-devices';

export const pushDevicesFeature: Feature = {
  useCases: { getWebPushKey, registerPushDevice },
  jobs: [sweepPushDevicesJob, addressPushesJob, ...PUSH_SERVICES.map(deliverPushesJob)],
};
