import { expect, it } from 'vitest';
import { expo } from './tools';

/** What Gradle and Xcode run before a release build. */
const configForRelease = (API_URL) =>
  expo(['config', '--json'], { env: { RELEASE_BUILD: '1', API_URL } });

it.each(['', 'http://attendance.example.com'])('refuses a release with API_URL=%s', async (url) => {
  await expect(configForRelease(url)).rejects.toThrow("Put the server's address in app/.env");
});

it('embeds the address without its trailing slash', async () => {
  const { extra } = JSON.parse(await configForRelease('https://attendance.example.com/'));
  expect(extra.apiUrl).toBe('https://attendance.example.com');
});
