import { readSettings, serverSettings } from '@attendance/server';
import { configuredDatabaseUrl } from './database-url';

export interface DevSettings {
  database: string;
  host: string;
  port: number;
  mapStyleUrl: string;
}

export function readDevSettings(): DevSettings {
  const database =
    decodeURIComponent(configuredDatabaseUrl().pathname.slice(1)) || 'attendance_dev';
  const settings = readSettings(
    serverSettings.pick({ HOST: true, PORT: true, MAP_STYLE_URL: true }),
    process.env,
  );
  return {
    database,
    host: settings.HOST,
    port: settings.PORT,
    mapStyleUrl: settings.MAP_STYLE_URL,
  };
}
