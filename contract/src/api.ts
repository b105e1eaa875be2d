import { accountRoutes } from './routes/account';
import { alertsRoutes } from './routes/alerts';
import { attendanceRoutes } from './routes/attendance';
import { authRoutes } from './routes/auth';
import { companyRoutes } from './routes/company';
import { correctionsRoutes } from './routes/corrections';
import { costPreviewRoutes } from './routes/cost-preview';
import { displaysRoutes } from './routes/displays';
import { exportsRoutes } from './routes/exports';
import { holidaysRoutes } from './routes/holidays';
import { invitesRoutes } from './routes/invites';
import { kioskRoutes } from './routes/kiosk';
import { meRoutes } from './routes/me';
import { messagesRoutes } from './routes/messages';
import { patternsRoutes } from './routes/patterns';
import { payRulesRoutes } from './routes/pay-rules';
import { periodLockRoutes } from './routes/period-lock';
import { presenceRoutes } from './routes/presence';
import { punchesRoutes } from './routes/punches';
import { pushDevicesRoutes } from './routes/push-devices';
import { qrRoutes } from './routes/qr';
import { ratesRoutes } from './routes/rates';
import { remindersRoutes } from './routes/reminders';
import { reviewRoutes } from './routes/review';
import { rotaRoutes } from './routes/rota';
import { schedulesRoutes } from './routes/schedules';
import { setupRoutes } from './routes/setup';
import { shiftsRoutes } from './routes/shifts';
import { staffImportRoutes } from './routes/staff-import';
import { teamRoutes } from './routes/team';
import { timesheetsRoutes } from './routes/timesheets';
import { todayRoutes } from './routes/today';
import { zonesRoutes } from './routes/zones';
import type { GeneralProblemCode } from './problem';
import type { RefusalOf, RouteInput, RouteReply } from './route';

/** The whole API. The server's validation, the app's client and OpenAPI are all made from it. */
export const routes = {
  ...accountRoutes,
  ...alertsRoutes,
  ...attendanceRoutes,
  ...authRoutes,
  ...companyRoutes,
  ...correctionsRoutes,
  ...costPreviewRoutes,
  ...displaysRoutes,
  ...exportsRoutes,
  ...holidaysRoutes,
  ...invitesRoutes,
  ...kioskRoutes,
  ...meRoutes,
  ...messagesRoutes,
  ...patternsRoutes,
  ...payRulesRoutes,
  ...periodLockRoutes,
  ...presenceRoutes,
  ...punchesRoutes,
  ...pushDevicesRoutes,
  ...qrRoutes,
  ...ratesRoutes,
  ...remindersRoutes,
  ...reviewRoutes,
  ...rotaRoutes,
  ...schedulesRoutes,
  ...setupRoutes,
  ...shiftsRoutes,
  ...staffImportRoutes,
  ...teamRoutes,
  ...timesheetsRoutes,
  ...todayRoutes,
  ...zonesRoutes,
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
export type ProblemCode = GeneralProblemCode | RefusalCode;
