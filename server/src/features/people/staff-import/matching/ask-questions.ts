import { SOMEONE_ELSE, type ImportChoices, type ImportQuestion } from '@attendance/contract';
import type { MemberDetails } from '../../members';
import { readNumbered } from '../numbered-choices';
import type { ListedPerson } from '../reading/read-person';
import type { StaffList } from '../reading/read-staff-list';
import type { Matches } from './match-people';
import { NearMatches } from './near-matches';

export interface Question extends ImportQuestion {
  /** The member whom the answer names. */
  chosen?: MemberDetails;
}

/** A question for each row that may be about a member whom no row matches, with any answer given. */
export async function askQuestions(
  list: StaffList,
  everyone: AsyncIterable<MemberDetails>,
  matches: Matches,
): Promise<Map<ListedPerson, Question>> {
  const doubts = await findDoubts(list, everyone, matches);
  const rowsNear = new Map<MemberDetails, number>();
  for (const member of [...doubts.values()].flat())
    rowsNear.set(member, (rowsNear.get(member) ?? 0) + 1);

  const answers = readNumbered(list.choices.answers);
  const questions = new Map<ListedPerson, Question>();
  const taken = new Set<MemberDetails>();
  for await (const person of list.people) {
    const near = doubts.get(person);
    if (!near) continue;
    const given = answers.get(person.row) ?? answerForAll(list.choices, near, rowsNear);
    // A member whom an earlier row has taken leaves this one's question open.
    const chosen = near.find((member) => member.id === given && !taken.has(member));
    if (chosen) taken.add(chosen);
    questions.set(person, {
      ...person,
      chosen,
      nearMatches: near.map((member) => ({
        ...member,
        email: member.accountEmail ?? member.email,
      })),
      answer: given === SOMEONE_ELSE ? given : (chosen?.id ?? null),
    });
  }
  return questions;
}

async function findDoubts(
  { people }: StaffList,
  everyone: AsyncIterable<MemberDetails>,
  matches: Matches,
): Promise<Map<ListedPerson, MemberDetails[]>> {
  const matched = new Set(matches.values());
  const nearMatches = new NearMatches();
  for await (const member of everyone)
    if (!matched.has(member) && !member.isErased) nearMatches.add(member);

  const doubts = new Map<ListedPerson, MemberDetails[]>();
  for await (const person of people) {
    const match = matches.get(person);
    if (match?.status === 'active') continue;
    // A removed member may be the double of someone who is still there, whose raise this is.
    const near = nearMatches.of(person).filter(({ status }) => !match || status === 'active');
    if (near.length > 0) doubts.set(person, near);
  }
  return doubts;
}

function answerForAll(
  { answerAll }: ImportChoices,
  [first, second]: MemberDetails[],
  rowsNear: Map<MemberDetails, number>,
): string | undefined {
  if (answerAll !== 'same') return answerAll;
  return first && first.status !== second?.status && rowsNear.get(first) === 1
    ? first.id
    : undefined;
}
