import { useEffect, useMemo } from 'react';
import type { Door } from '@attendance/contract';
import { useClient, useDevice } from '../../../runtime';
import { createKiosk, type Kiosk } from './kiosk';

/** The display's kiosk, which hands in what it has saved each time the server is heard from. */
export function useKiosk(door: Door): Kiosk {
  const device = useDevice();
  const { api } = useClient();
  const companyId = door.company.id;
  const kiosk = useMemo(() => createKiosk(device, api, companyId), [device, api, companyId]);
  useEffect(() => void kiosk.handInSaved(), [kiosk, door]);
  return kiosk;
}
