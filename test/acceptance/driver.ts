import type { LocationFix } from '@attendance/domain/zones';
import type { TestServer } from '../support/test-server';

/** A string is the whole text. */
export type Words = string | RegExp;

/** In a browser. */
export const TAPPABLE =
  'button, [role=tab], [role=switch], [role=radio], [role=checkbox], [role=link]';

/** What a person can do with the app. Scenarios use nothing else, so they can drive a phone too. */
export interface Driver {
  tap(label: Words): Promise<void>;
  type(label: string, text: string): Promise<void>;
  see(...texts: Words[]): Promise<void>;
  dontSee(text: Words): Promise<void>;
  read(pattern: RegExp): Promise<string>;
  /** Also gives the system's permission for location. */
  standAt(fix: LocationFix): Promise<void>;
  denyLocation(): Promise<void>;
  /** Holds a QR code before the camera, and taps what opens the scanner. */
  scan(button: Words, payload: string): Promise<void>;
  /** Taps, and returns the file that the app then shares. */
  takeFile(button: Words): Promise<{ name: string; bytes: Buffer }>;
  inBackground(meanwhile: () => Promise<void>): Promise<void>;
}

export interface Stage {
  server: TestServer;
  freshInstall(): Promise<Driver>;
  /** The app, just opened by this person. There may be one phone, so use only the latest driver. */
  as(person: { email: string }): Promise<Driver>;
}

export interface Scenario {
  title: string;
  run(stage: Stage): Promise<void>;
}

/** With a name, it signs up. */
export async function signIn(app: Driver, { mailbox }: TestServer, email: string, name?: string) {
  await app.type('E-mail', email);
  await app.tap('Send code');
  await app.see('Check your mail');
  await app.type('Code', mailbox.latestCodeFor(email));
  await app.tap('Continue');
  if (!name) return;
  await app.type('Your name', name);
  await app.tap('Create account');
}
