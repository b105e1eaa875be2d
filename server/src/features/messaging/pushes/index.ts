import type { Feature } from '../../../feature';
import { PUSH_SERVICES } from '../../../ports/push-services';
import { addressPushesJob } from './address-pushes';
import { deliverPushesJob } from './deliver-pushes';
import type { PushRenderers } from './push-renderer';
import { getWebPushKey, registerPushDevice } from './register-push-device';
import { sendTestPush } from './send-test-push';
import { sweepPushDevicesJob } from './sweep-push-devices';

export const createPushesFeature = (renderers: PushRenderers): Feature => ({
  useCases: { getWebPushKey, registerPushDevice, sendTestPush },
  jobs: [
    sweepPushDevicesJob,
    addressPushesJob,
    ...PUSH_SERVICES.map((service) => deliverPushesJob(service, renderers)),
  ],
});

export { listNames, type PushMessage, type PushRenderer } from './push-renderer';
export { queuePushes, type NewPush } from './queue-pushes';
