import type { AnyUseCase, Feature } from '../feature';
import { attendanceFeature } from './clock/attendance';
import { correctionsFeature } from './clock/corrections';
import { displaysFeature } from './clock/displays';
import { kioskFeature } from './clock/kiosk';
import { punchesFeature } from './clock/punches';
import { reminderRenderers, remindersFeature } from './clock/reminders';
import { requestsFeature } from './clock/requests';
import { closingOverdueShifts, shiftsFeature } from './clock/shifts';
import { invitesFeature } from './company/invites';
import { profileFeature } from './company/profile';
import { qrFeature } from './company/qr';
import { zonesFeature } from './company/zones';
import { signInFeature } from './identity/sign-in';
import { alertsFeature, renderAlertPushes } from './messaging/alerts';
import { messageRenderers, messagesFeature } from './messaging/messages';
import { pushesFeature } from './messaging/pushes';
import { liveFeature } from './overview/live';
import { setupFeature } from './overview/setup';
import { todayFeature } from './overview/today';
import { costPreviewFeature } from './payroll/cost-preview';
import { exportsFeature } from './payroll/exports';
import { lockFeature } from './payroll/lock';
import { reportsFeature } from './payroll/reports';
import { reviewFeature } from './payroll/review';
import { timesheetsFeature } from './payroll/timesheets';
import { accountFeature } from './people/account';
import { membersFeature } from './people/members';
import { staffImportFeature } from './people/staff-import';
import { hoursFeature } from './scheduling/hours';
import { patternsFeature } from './scheduling/patterns';
import { rotaFeature } from './scheduling/rota';
import { holidaysFeature } from './terms/holidays';
import { payRulesFeature } from './terms/pay-rules';
import { ratesFeature } from './terms/rates';

export const features: Feature[] = [
  signInFeature,
  profileFeature,
  invitesFeature,
  zonesFeature,
  qrFeature,
  pushesFeature({ alert: renderAlertPushes, ...messageRenderers, ...reminderRenderers }),
  alertsFeature,
  messagesFeature,
  ratesFeature,
  payRulesFeature,
  holidaysFeature,
  hoursFeature,
  patternsFeature,
  rotaFeature,
  shiftsFeature,
  requestsFeature,
  displaysFeature,
  punchesFeature,
  correctionsFeature,
  kioskFeature,
  attendanceFeature,
  remindersFeature,
  timesheetsFeature,
  reportsFeature,
  lockFeature,
  reviewFeature,
  costPreviewFeature,
  exportsFeature,
  membersFeature,
  staffImportFeature,
  accountFeature,
  todayFeature,
  liveFeature,
  setupFeature,
];

/** By route name. A punch closes its own member's overdue shift, in its transaction. */
export const useCases = new Map(
  features.flatMap((feature) =>
    Object.entries((feature.useCases ?? {}) as Record<string, AnyUseCase>).map(
      ([name, useCase]) =>
        [name, feature === punchesFeature ? useCase : closingOverdueShifts(useCase)] as const,
    ),
  ),
);
