import { consentFeature } from '../features/consent';
import { correctionsFeature } from '../features/corrections';
import { displaysFeature } from '../features/displays';
import { doorFeature } from '../features/door';
import { holidaysFeature } from '../features/holidays';
import { kioskPinsFeature } from '../features/kiosk-pins';
import { liveFeature } from '../features/live';
import { messagesFeature } from '../features/messages';
import { monthFeature } from '../features/month';
import { notificationsFeature } from '../features/notifications';
import { onboardingFeature } from '../features/onboarding';
import { payRulesFeature } from '../features/pay-rules';
import { qrFeature } from '../features/qr';
import { ratesFeature } from '../features/rates';
import { reportsFeature } from '../features/reports';
import { reviewFeature } from '../features/review';
import { scanFeature } from '../features/scan';
import { schedulesFeature } from '../features/schedules';
import { settingsFeature } from '../features/settings';
import { setupFeature } from '../features/setup';
import { signInFeature } from '../features/sign-in';
import { staffImportFeature } from '../features/staff-import';
import { teamFeature } from '../features/team';
import { todayFeature } from '../features/today';
import { zonesFeature } from '../features/zones';
import type { AppFeature } from '../runtime';

export const features: AppFeature[] = [
  consentFeature,
  correctionsFeature,
  displaysFeature,
  doorFeature,
  holidaysFeature,
  kioskPinsFeature,
  liveFeature,
  messagesFeature,
  monthFeature,
  notificationsFeature,
  onboardingFeature,
  payRulesFeature,
  qrFeature,
  ratesFeature,
  reportsFeature,
  reviewFeature,
  scanFeature,
  schedulesFeature,
  settingsFeature,
  setupFeature,
  signInFeature,
  staffImportFeature,
  teamFeature,
  todayFeature,
  zonesFeature,
];
