import type { GeneralProblemCode } from './problem';
import type { RefusalOf, RouteInput, RouteReply } from './route';
import { attendanceRoutes } from './routes/clock/attendance';
import { correctionsRoutes } from './routes/clock/corrections';
import { displaysRoutes } from './routes/clock/displays';
import { kioskRoutes } from './routes/clock/kiosk';
import { ownRequestsRoutes } from './routes/clock/own-requests';
import { punchesRoutes } from './routes/clock/punches';
import { remindersRoutes } from './routes/clock/reminders';
import { shiftsRoutes } from './routes/clock/shifts';
import { auditRoutes } from './routes/company/audit';
import { invitesRoutes } from './routes/company/invites';
import { profileRoutes } from './routes/company/profile';
import { qrRoutes } from './routes/company/qr';
import { teamsRoutes } from './routes/company/teams';
import { zonesRoutes } from './routes/company/zones';
import { apiKeysRoutes } from './routes/identity/api-keys';
import { signInRoutes } from './routes/identity/sign-in';
import { alertsRoutes } from './routes/messaging/alerts';
import { messagesRoutes } from './routes/messaging/messages';
import { pushesRoutes } from './routes/messaging/pushes';
import { liveRoutes } from './routes/overview/live';
import { setupRoutes } from './routes/overview/setup';
import { todayRoutes } from './routes/overview/today';
import { adjustmentsRoutes } from './routes/payroll/adjustments';
import { balancesRoutes } from './routes/payroll/balances';
import { costPreviewRoutes } from './routes/payroll/cost-preview';
import { exportsRoutes } from './routes/payroll/exports';
import { findingCoverRoutes } from './routes/payroll/finding-cover';
import { payrollFilesRoutes } from './routes/payroll/payroll-files';
import { payrollSettingsRoutes } from './routes/payroll/payroll-settings';
import { approvalsRoutes } from './routes/payroll/approvals';
import { closingRoutes } from './routes/payroll/closing';
import { lockRoutes } from './routes/payroll/lock';
import { periodsRoutes } from './routes/payroll/periods';
import { reviewRoutes } from './routes/payroll/review';
import { rotaForecastRoutes } from './routes/payroll/rota-forecast';
import { takingLeaveRoutes } from './routes/payroll/taking-leave';
import { timesheetsRoutes } from './routes/payroll/timesheets';
import { accountRoutes } from './routes/people/account';
import { joiningRoutes } from './routes/people/joining';
import { membersRoutes } from './routes/people/members';
import { staffImportRoutes } from './routes/people/staff-import';
import { calendarRoutes } from './routes/scheduling/calendar';
import { coverRequestsRoutes } from './routes/scheduling/cover-requests';
import { hoursRoutes } from './routes/scheduling/hours';
import { leaveRoutes } from './routes/scheduling/leave';
import { myScheduleRoutes } from './routes/scheduling/my-schedule';
import { openShiftsRoutes } from './routes/scheduling/open-shifts';
import { patternsRoutes } from './routes/scheduling/patterns';
import { rotaRoutes } from './routes/scheduling/rota';
import { unavailabilityRoutes } from './routes/scheduling/unavailability';
import { rotaDraftsRoutes } from './routes/scheduling/rota-drafts';
import { rotaSettingsRoutes } from './routes/scheduling/rota-settings';
import { holidaysRoutes } from './routes/terms/holidays';
import { jobsRoutes } from './routes/terms/jobs';
import { leaveTypesRoutes } from './routes/terms/leave-types';
import { payRulesRoutes } from './routes/terms/pay-rules';
import { ratesRoutes } from './routes/terms/rates';

/** The whole API. The server's validation, the app's client and OpenAPI are all made from it. */
export const routes = {
  ...signInRoutes,
  ...apiKeysRoutes,
  ...profileRoutes,
  ...invitesRoutes,
  ...teamsRoutes,
  ...zonesRoutes,
  ...qrRoutes,
  ...auditRoutes,
  ...pushesRoutes,
  ...alertsRoutes,
  ...messagesRoutes,
  ...jobsRoutes,
  ...leaveTypesRoutes,
  ...ratesRoutes,
  ...payRulesRoutes,
  ...holidaysRoutes,
  ...hoursRoutes,
  ...patternsRoutes,
  ...rotaRoutes,
  ...rotaDraftsRoutes,
  ...rotaSettingsRoutes,
  ...leaveRoutes,
  ...unavailabilityRoutes,
  ...openShiftsRoutes,
  ...coverRequestsRoutes,
  ...myScheduleRoutes,
  ...calendarRoutes,
  ...shiftsRoutes,
  ...displaysRoutes,
  ...punchesRoutes,
  ...correctionsRoutes,
  ...ownRequestsRoutes,
  ...kioskRoutes,
  ...attendanceRoutes,
  ...remindersRoutes,
  ...timesheetsRoutes,
  ...adjustmentsRoutes,
  ...balancesRoutes,
  ...takingLeaveRoutes,
  ...findingCoverRoutes,
  ...periodsRoutes,
  ...approvalsRoutes,
  ...lockRoutes,
  ...closingRoutes,
  ...reviewRoutes,
  ...costPreviewRoutes,
  ...rotaForecastRoutes,
  ...exportsRoutes,
  ...payrollSettingsRoutes,
  ...payrollFilesRoutes,
  ...joiningRoutes,
  ...membersRoutes,
  ...staffImportRoutes,
  ...accountRoutes,
  ...todayRoutes,
  ...liveRoutes,
  ...setupRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

export interface DownloadedFile {
  name: string;
  mediaType: string;
  bytes: Uint8Array;
}

export type Input<Name extends RouteName> = RouteInput<Routes[Name]>;
export type Reply<Name extends RouteName> = RouteReply<Routes[Name], DownloadedFile>;

type RefusalCode = RefusalOf<Routes[RouteName]>;
export type ProblemCode = GeneralProblemCode | RefusalCode | 'changed_meanwhile';
