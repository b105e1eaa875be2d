import { SECOND } from '@attendance/domain/calendar';
import { ReplyCache } from '../../app/src/client/reply-cache';
import { createSession, userIdOf, type Session } from '../../app/src/client/session';
import { createStore } from '../../app/src/client/store';
import type { Device } from '../../app/src/device/ports';
import type { PanelState } from '../panel-state';
import type { ExampleWorkplace } from '../workplaces/workplace';

export const serverState = createStore<PanelState & { userId?: string }>({
  accounts: [],
  zones: [],
  qrPayload: null,
  mails: [],
  pushes: [],
});

function storedSession(device: Device): Session {
  return createSession(device.secrets, new ReplyCache(device.storage, device.now));
}

export async function signedInUserId(device: Device): Promise<string> {
  const session = storedSession(device);
  await session.restore();
  return userIdOf(session) ?? '';
}

export async function followServer(device: Device): Promise<void> {
  const userId = await signedInUserId(device);
  // The server is away for a moment after each edit.
  const response = await fetch(`/dev/state?userId=${userId}`).catch(() => undefined);
  if (response?.ok) serverState.set({ ...(await response.json()), userId });
  setTimeout(() => void followServer(device), SECOND);
}

export async function become(device: Device, userId: string | null, path = ''): Promise<void> {
  const opened = userId && (await fetch(`/dev/sessions/${userId}`, { method: 'POST' }));
  await storedSession(device).replace(opened ? { kind: 'user', ...(await opened.json()) } : null);
  window.location.assign(`/app/${path}`);
}

/** As its manager, on the period that waits to be closed. */
export async function visit(
  device: Device,
  name: string,
  { period }: ExampleWorkplace,
): Promise<void> {
  const response = await fetch(`/dev/workplaces/${name}`, { method: 'POST' });
  if (!response.ok) throw new Error(await response.text());
  await become(device, await response.text(), `timesheets?from=${period.from}&to=${period.to}`);
}

export async function wait(hours: number): Promise<void> {
  await fetch(`/dev/wait/${hours}`, { method: 'POST' });
  window.location.reload();
}
