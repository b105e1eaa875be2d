import type { Feature } from '../feature';
import { accountFeature } from './account';
import { alertsFeature } from './alerts';
import { attendanceFeature } from './attendance';
import { authFeature } from './auth';
import { companyFeature } from './company';
import { correctionsFeature } from './corrections';
import { costPreviewFeature } from './cost-preview';
import { displaysFeature } from './displays';
import { exportsFeature } from './exports';
import { holidaysFeature } from './holidays';
import { invitesFeature } from './invites';
import { kioskFeature } from './kiosk';
import { meFeature } from './me';
import { messagesFeature } from './messages';
import { payRulesFeature } from './pay-rules';
import { periodLockFeature } from './period-lock';
import { presenceFeature } from './presence';
import { punchesFeature } from './punches';
import { pushDevicesFeature } from './push-devices';
import { qrFeature } from './qr';
import { ratesFeature } from './rates';
import { remindersFeature } from './reminders';
import { reviewFeature } from './review';
import { schedulesFeature } from './schedules';
import { setupFeature } from './setup';
import { shiftsFeature } from './shifts';
import { staffImportFeature } from './staff-import';
import { sweepFeature } from './sweep';
import { teamFeature } from './team';
import { timesheetsFeature } from './timesheets';
import { todayFeature } from './today';
import { zonesFeature } from './zones';

export const features: Feature[] = [
  accountFeature,
  alertsFeature,
  attendanceFeature,
  authFeature,
  companyFeature,
  correctionsFeature,
  costPreviewFeature,
  displaysFeature,
  exportsFeature,
  holidaysFeature,
  invitesFeature,
  kioskFeature,
  meFeature,
  messagesFeature,
  payRulesFeature,
  periodLockFeature,
  presenceFeature,
  punchesFeature,
  pushDevicesFeature,
  qrFeature,
  ratesFeature,
  remindersFeature,
  reviewFeature,
  schedulesFeature,
  setupFeature,
  shiftsFeature,
  staffImportFeature,
  sweepFeature,
  teamFeature,
  timesheetsFeature,
  todayFeature,
  zonesFeature,
];
