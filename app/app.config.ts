import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Shift Attendance',
  slug: 'shift-attendance',
  scheme: 'shiftattendance',
  version,
  platforms: ['ios', 'android'],
  extra: {
    apiUrl: process.env.API_URL?.trim().replace(/\/+$/, ''),
    developmentPort: process.env.PORT ?? '3000',
  },
};

export default config;
