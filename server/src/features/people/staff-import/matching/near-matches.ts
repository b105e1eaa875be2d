import type { MemberDetails } from '../../members';
import type { ListedPerson } from '../reading/read-person';
import { wordsOf } from '../words';
import { barePayrollId } from './spellings';

const MAX_NEAR_MATCHES = 8;
const MAX_NAME_WORDS = 6;

/** Finds the members whom a row may be about, without comparing it with each of them. */
export class NearMatches {
  private readonly byPayrollId = new Map<string, MemberDetails[]>();
  private readonly byName = new Map<string, MemberDetails[]>();
  private readonly byNameWithNoId = new Map<string, MemberDetails[]>();

  add(member: MemberDetails): void {
    const { whole, shortened } = spellingsOf(member.displayName);
    const keys = [...whole, ...shortened.map(asShortened)];
    file(member, member.payrollId ? this.byName : this.byNameWithNoId, keys);
    if (member.payrollId) file(member, this.byPayrollId, [barePayrollId(member.payrollId)]);
  }

  /** Active members first. Namesakes with different payroll ids are two people. */
  of({ displayName, payrollId }: ListedPerson): MemberDetails[] {
    const { whole, shortened } = spellingsOf(displayName);
    const keys = [...whole, ...whole.map(asShortened), ...shortened];
    const withId = payrollId
      ? (this.byPayrollId.get(barePayrollId(payrollId)) ?? [])
      : keys.flatMap((key) => this.byName.get(key) ?? []);
    const withNone = keys.flatMap((key) => this.byNameWithNoId.get(key) ?? []);
    return [...new Set([...withId, ...withNone])]
      .sort((a, b) => Number(a.status === 'removed') - Number(b.status === 'removed'))
      .slice(0, MAX_NEAR_MATCHES);
  }
}

function file(member: MemberDetails, index: Map<string, MemberDetails[]>, keys: string[]): void {
  for (const key of new Set(keys)) {
    const filed = index.get(key) ?? [];
    if (filed.length < MAX_NEAR_MATCHES) index.set(key, [...filed, member]);
  }
}

/** Keeps "Ali Can Öz" from "Ali Cem Öz", which are alike only when both are shortened. */
const asShortened = (spelling: string): string => `-${spelling}`;

/** A name apart from its order, spaces and doubled letters, and the same with one word left out. */
function spellingsOf(name: string): { whole: string[]; shortened: string[] } {
  const words = wordsOf(name).map((word) => word.replace(/(\p{L})\1+/gu, '$1'));
  const sorted = [...words].sort();
  const canShorten = words.length > 2 && words.length <= MAX_NAME_WORDS;
  return {
    whole: [sorted.join(' '), words.join('')],
    shortened: canShorten
      ? sorted.map((_, left) => sorted.filter((__, index) => index !== left).join(' '))
      : [],
  };
}
