import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { Camera, ScannerProps } from '../../app/src/device/ports';
import { serverState } from './server-state';

function Scanner({ onCode, onReady }: ScannerProps): ReactNode {
  const reportReady = useEffectEvent(() => onReady({ hasTorch: false }));
  useEffect(() => reportReady(), []);
  return (
    <div className="stand-in-camera">
      <button onClick={() => onCode(serverState.get().qrPayload ?? '')}>
        Scan the current code
      </button>
    </div>
  );
}

export const standInCamera: Camera = {
  access: async () => 'granted',
  requestAccess: async () => 'granted',
  Scanner,
};
