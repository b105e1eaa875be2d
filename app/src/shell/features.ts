import { consentFeature } from '../features/clock/consent';
import { correctionsFeature } from '../features/clock/corrections';
import { displaysFeature } from '../features/clock/displays';
import { doorFeature } from '../features/clock/door';
import { kioskPinsFeature } from '../features/clock/kiosk-pins';
import { punchesFeature } from '../features/clock/punches';
import { onboardingFeature } from '../features/company/onboarding';
import { qrFeature } from '../features/company/qr';
import { zonesFeature } from '../features/company/zones';
import { signInFeature } from '../features/identity/sign-in';
import { messagesFeature } from '../features/messaging/messages';
import { pushesFeature } from '../features/messaging/pushes';
import { liveFeature } from '../features/overview/live';
import { setupFeature } from '../features/overview/setup';
import { todayFeature } from '../features/overview/today';
import { lockFeature } from '../features/payroll/lock';
import { reportsFeature } from '../features/payroll/reports';
import { reviewFeature } from '../features/payroll/review';
import { timesheetsFeature } from '../features/payroll/timesheets';
import { accountFeature } from '../features/people/account';
import { membersFeature } from '../features/people/members';
import { staffImportFeature } from '../features/people/staff-import';
import { hoursFeature } from '../features/scheduling/hours';
import { patternsFeature } from '../features/scheduling/patterns';
import { rotaFeature } from '../features/scheduling/rota';
import { holidaysFeature } from '../features/terms/holidays';
import { payRulesFeature } from '../features/terms/pay-rules';
import { ratesFeature } from '../features/terms/rates';
import type { AppFeature } from '../runtime';

export const features: AppFeature[] = [
  signInFeature,
  onboardingFeature,
  zonesFeature,
  qrFeature,
  pushesFeature,
  messagesFeature,
  ratesFeature,
  payRulesFeature,
  holidaysFeature,
  hoursFeature,
  patternsFeature,
  rotaFeature,
  consentFeature,
  punchesFeature,
  correctionsFeature,
  displaysFeature,
  doorFeature,
  kioskPinsFeature,
  timesheetsFeature,
  reportsFeature,
  lockFeature,
  reviewFeature,
  membersFeature,
  staffImportFeature,
  accountFeature,
  todayFeature,
  liveFeature,
  setupFeature,
];
