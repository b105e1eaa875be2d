import { registerRootComponent } from 'expo';
import { useEffect } from 'react';
import { createPhoneDevice } from '../../app/src/device/phone';
import type { ScannerProps } from '../../app/src/device/ports';
import { createApp } from '../../app/src/shell/create-app';
import { BACKSTAGE_PORT } from './backstage-port';

// The real phone, except that a simulator has no camera and Detox cannot see into a share sheet.

const apiUrl = `http://localhost:${BACKSTAGE_PORT}`;

function Scanner({ onCode }: ScannerProps) {
  useEffect(() => {
    void fetch(`${apiUrl}/backstage/code`).then(async (response) => onCode(await response.text()));
  }, [onCode]);
  return null;
}

async function share({ name, bytes }) {
  await fetch(`${apiUrl}/backstage/file?name=${encodeURIComponent(name)}`, {
    method: 'POST',
    body: bytes,
  });
}

const phone = createPhoneDevice();
registerRootComponent(
  createApp({
    ...phone,
    apiUrl,
    camera: { ...phone.camera, Scanner },
    files: { ...phone.files, share },
  }),
);
