import { MAX_PRINTED_DAYS } from '@attendance/contract';
import { daysBetween } from '@attendance/domain/calendar';
import { matching, members } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { renderEach } from '../../../files/render-each';
import { isInReach, memberInView } from '../../company/memberships';
import { briefFiguresOf, figuresOfMember } from '../figures';
import { exportContextFor } from './export-context';
import { inChunks } from './in-chunks';
import { nameExtent, namePeriod } from './name-period';
import { DOCUMENT_END, documentStart } from './print/document';
import { timesheetRenderer } from './print/timesheet';

export const printTimesheet: UseCase<'printTimesheet'> = async (services, { caller, query }) => {
  const { memberId } = await memberInView(services.db, caller, query.memberId);
  const context = await exportContextFor(services, caller, query, [memberId]);
  const figures = await figuresOfMember(services.db, context.company, context.range, memberId);
  return {
    name: `timesheet-${namePeriod(context.range)}.html`,
    content: documentStart(context) + timesheetRenderer(context)(figures) + DOCUMENT_END,
  };
};

export const printTimesheets: UseCase<'printTimesheets'> = async (services, { caller, query }) => {
  const { db } = services;
  const context = await exportContextFor(services, caller, query);
  const { company, range } = context;

  const people = await db.$count(
    members,
    matching(
      members,
      { companyId: company.id, status: 'active' },
      isInReach(members.id, caller.reach),
    ),
  );
  if (people * (daysBetween(range.from, range.to) + 1) > MAX_PRINTED_DAYS) {
    const detail = `People × days may be ${MAX_PRINTED_DAYS} at most. Ask for a shorter period.`;
    throw new Refusal('too_many_pages', { detail });
  }

  async function* parts(): AsyncGenerator<string> {
    yield documentStart(context);
    yield* renderEach(
      briefFiguresOf(db, company, range, { among: caller.reach.memberIds }),
      timesheetRenderer(context),
    );
    yield DOCUMENT_END;
  }
  return {
    name: `timesheets-${nameExtent(range, caller.reach)}.html`,
    content: inChunks(parts()),
  };
};
