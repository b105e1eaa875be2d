import type { Zone } from '@attendance/contract';
import type { Mail } from '@attendance/server';
import type { RecordedPush } from './stand-ins/recording-push-sender';

export interface PanelState {
  accounts: { id: string; displayName: string; role: string | null; company: string | null }[];
  /** Of the signed-in person's company. */
  zones: Zone[];
  qrPayload: string | null;
  mails: Mail[];
  pushes: RecordedPush[];
}
