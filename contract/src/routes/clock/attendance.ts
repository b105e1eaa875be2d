import * as z from 'zod';
import { field } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';
import { teamPeriodQuery, teamQuery } from '../company/teams';

export const attendanceRow = z.object({
  memberId: field.id,
  lateArrivals: z.int(),
  earlyLeaves: z.int(),
  absences: z.number(),
  /** Working days alone: days off and holidays inside a leave are not counted. */
  leaveDays: z.number(),
  sickDays: z.number(),
});

const weeklyForecast = z.object({
  memberId: field.id,
  displayName: z.string(),
  thresholdMinutes: z.int(),
  /** What counts toward the threshold up to now, an open shift included. */
  minutesSoFar: z.int(),
  /** The same by the end of the week, if the rest is worked as scheduled. */
  minutesExpected: z.int(),
  passesOn: field.date,
});

export type AttendanceRow = z.output<typeof attendanceRow>;
export type WeeklyForecast = z.output<typeof weeklyForecast>;

export const attendanceRoutes = defineRoutes({
  getAttendance: {
    method: 'GET',
    path: '/attendance',
    summary: "Each employee's late arrivals, early leaves, absences, leave and sick days",
    access: 'reports.read',
    slow: true,
    query: teamPeriodQuery,
    reply: listOf(attendanceRow),
  },
  getWeeklyForecast: {
    method: 'GET',
    path: '/attendance/weekly-forecast',
    summary: "Who will pass a weekly overtime threshold if they work this week's remaining hours",
    access: 'live.read',
    query: teamQuery,
    reply: listOf(weeklyForecast),
  },
});
