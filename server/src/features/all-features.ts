import { reminderRenderers } from './clock/reminders';
import { renderAlertPushes } from './messaging/alerts';
import { messageRenderers } from './messaging/messages';
import { createPushesFeature } from './messaging/pushes';

export { signInFeature } from './identity/sign-in';
export { apiKeysFeature } from './identity/api-keys';
export { tasksFeature } from './identity/tasks';
export { profileFeature } from './company/profile';
export { invitesFeature } from './company/invites';
export { teamsFeature } from './company/teams';
export { zonesFeature } from './company/zones';
export { qrFeature } from './company/qr';
export { auditFeature } from './company/audit';
export { alertsFeature } from './messaging/alerts';
export { messagesFeature } from './messaging/messages';
export { jobsFeature } from './terms/jobs';
export { leaveTypesFeature } from './terms/leave-types';
export { ratesFeature } from './terms/rates';
export { payRulesFeature } from './terms/pay-rules';
export { holidaysFeature } from './terms/holidays';
export { hoursFeature } from './scheduling/hours';
export { patternsFeature } from './scheduling/patterns';
export { rotaFeature } from './scheduling/rota';
export { limitsFeature } from './scheduling/limits';
export { leaveFeature } from './scheduling/leave';
export { unavailabilityFeature } from './scheduling/unavailability';
export { coverFeature } from './scheduling/cover';
export { myScheduleFeature } from './scheduling/my-schedule';
export { calendarFeature } from './scheduling/calendar';
export { shiftsFeature } from './clock/shifts';
export { requestsFeature } from './clock/requests';
export { displaysFeature } from './clock/displays';
export { punchesFeature } from './clock/punches';
export { correctionsFeature } from './clock/corrections';
export { kioskFeature } from './clock/kiosk';
export { looseEndsFeature } from './clock/loose-ends';
export { attendanceFeature } from './clock/attendance';
export { remindersFeature } from './clock/reminders';
export { periodsFeature } from './payroll/periods';
export { approvalsFeature } from './payroll/approvals';
export { timesheetsFeature } from './payroll/timesheets';
export { reportsFeature } from './payroll/reports';
export { adjustmentsFeature } from './payroll/adjustments';
export { balancesFeature } from './payroll/balances';
export { takingLeaveFeature } from './payroll/taking-leave';
export { findingCoverFeature } from './payroll/finding-cover';
export { lockFeature } from './payroll/lock';
export { reviewFeature } from './payroll/review';
export { costPreviewFeature } from './payroll/cost-preview';
export { forecastFeature } from './payroll/forecast';
export { exportsFeature } from './payroll/exports';
export { payrollFilesFeature } from './payroll/payroll-files';
export { joiningFeature } from './people/joining';
export { employmentFeature } from './people/employment';
export { membersFeature } from './people/members';
export { staffImportFeature } from './people/staff-import';
export { retentionFeature } from './people/retention';
export { companyDeletionFeature } from './people/company-deletion';
export { accountFeature } from './people/account';
export { todayFeature } from './overview/today';
export { liveFeature } from './overview/live';
export { setupFeature } from './overview/setup';

export const pushesFeature = createPushesFeature({
  alert: renderAlertPushes,
  ...messageRenderers,
  ...reminderRenderers,
});
