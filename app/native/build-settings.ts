import { existsSync } from 'node:fs';
import { join } from 'node:path';

interface BuildSettings {
  apiUrl: string;
  developmentPort: string;
  hasFirebase: boolean;
}

/**
 * Read at each native build and embedded in the app, so the committed projects hold none of it.
 * Gradle and Xcode set RELEASE_BUILD.
 */
export function readBuildSettings(): BuildSettings {
  const { API_URL = '', PORT = '3000', RELEASE_BUILD } = process.env;
  const apiUrl = API_URL.trim().replace(/\/+$/, '');
  const scheme = RELEASE_BUILD ? /^https:\/\// : /^https?:\/\//;
  if ((RELEASE_BUILD || apiUrl) && !(scheme.test(apiUrl) && URL.canParse(apiUrl))) {
    throw new Error(
      `API_URL is ${apiUrl ? `"${apiUrl}"` : 'not set'}. Put the server's address in app/.env, ` +
        'as in API_URL=https://attendance.example.com. A release build needs https.',
    );
  }
  return {
    apiUrl,
    developmentPort: PORT,
    hasFirebase: existsSync(join(__dirname, '../google-services.json')),
  };
}
