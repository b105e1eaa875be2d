import type { Feature } from '../../../feature';
import { drawPins, removePin, setPin } from './change-pins';
import { handInKioskPunch } from './hand-in-punch';
import { listKioskPeople, listPins } from './list-people';
import { giveActualEndAtKiosk, punchAtKiosk } from './punch-at-kiosk';

export const kioskFeature: Feature = {
  useCases: {
    listPins,
    drawPins,
    setPin,
    removePin,
    listKioskPeople,
    punchAtKiosk,
    giveActualEndAtKiosk,
    handInKioskPunch,
  },
};

export { forgetPins, openEarlierSecrets } from './pin-secrets';
