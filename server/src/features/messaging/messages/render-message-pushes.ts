import type { Issue, Language } from '@attendance/contract';
import { and, inArray } from 'drizzle-orm';
import { announcements, issues } from '#db';
import { describeIssueStatus } from '../alerts';
import type { PushMessage, PushRenderer } from '../pushes';
import { findIssues } from './list-issues';

/** More than a lock screen shows, and far below the 4,096 bytes that a push may have. */
const PREVIEW_LENGTH = 240;

const REPORTED: Record<Language, (name: string) => string> = {
  en: (name) => `${name} reported an issue`,
  tr: (name) => `${name} bir sorun bildirdi`,
};

function preview(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= PREVIEW_LENGTH) return text;
  return `${characters.slice(0, PREVIEW_LENGTH).join('')}…`;
}

const announcement: PushRenderer = async (db, { companyIds, ids }) => {
  const rows = await db
    .select()
    .from(announcements)
    .where(and(inArray(announcements.companyId, companyIds), inArray(announcements.id, ids)));
  return ({ subjectIds }) => {
    const row = rows.find(({ id }) => subjectIds.includes(id));
    if (!row) return undefined;
    const data = { path: '/messages?show=announcements', announcementId: row.id };
    return { title: row.title, body: preview(row.body), data };
  };
};

function issueRenderer(
  path: string,
  titleOf: (issue: Issue, language: Language) => string,
): PushRenderer {
  return async (db, { companyIds, ids }) => {
    const which = and(inArray(issues.companyId, companyIds), inArray(issues.id, ids));
    const rows = await findIssues(db, which, ids.length);
    return ({ subjectIds }, language): PushMessage | undefined => {
      const issue = rows.find(({ id }) => subjectIds.includes(id));
      if (!issue) return undefined;
      const data = { path, issueId: issue.id };
      return { title: titleOf(issue, language), body: issue.title, data };
    };
  };
}

export const messageRenderers = {
  announcement,
  issueReported: issueRenderer('/inbox?show=issues', ({ authorName }, language) =>
    REPORTED[language](authorName),
  ),
  issueUpdated: issueRenderer('/messages?show=issues', ({ status }, language) =>
    describeIssueStatus(status, language),
  ),
};
