import type { GrossPart, Report } from '@attendance/contract';
import { sumAmounts } from '@attendance/domain/money';
import { byKind, JobSums, type LineSum, type PayLine } from '@attendance/domain/pay';

type Named = { id: string; name: string } | null;

/** One team's lines of one job and code. */
type Share = LineSum & { team: Named };

/** What gross is made of, added up person by person. */
export class GrossParts {
  private readonly sums = new Map<Named, JobSums>();

  /** @param teamOf By member. Those of one team share one object. */
  constructor(private readonly teamOf: ReadonlyMap<string, Named>) {}

  add(memberId: string, parts: readonly { lines?: readonly PayLine[] }[]): void {
    const team = this.teamOf.get(memberId) ?? null;
    const byJob = this.sums.get(team) ?? new JobSums();
    this.sums.set(team, byJob);
    for (const { lines } of parts) if (lines) byJob.add(lines);
  }

  present(): Pick<Report, 'byCode' | 'byJob' | 'byTeam'> {
    const shares = [...this.sums]
      .flatMap(([team, byJob]) =>
        byJob.ofEachJob().flatMap((byCode) => byCode.list().map((sum) => ({ ...sum, team }))),
      )
      .sort((a, b) => byKind(a.first, b.first));
    return {
      byCode: partOf(shares).byCode,
      byJob: partsBy(shares, ({ first }) => first.job).map(({ id, name, ...part }) => ({
        ...part,
        jobId: id,
        jobName: name,
      })),
      byTeam: partsBy(shares, ({ team }) => team).map(({ id, name, ...part }) => ({
        ...part,
        teamId: id,
        teamName: name,
      })),
    };
  }
}

function groupsOf(shares: Share[], keyOf: (share: Share) => unknown): [Share, ...Share[]][] {
  const groups = new Map<unknown, [Share, ...Share[]]>();
  for (const share of shares)
    if (!groups.get(keyOf(share))?.push(share)) groups.set(keyOf(share), [share]);
  return [...groups.values()];
}

/** What has no name comes last. The rest go by hours, since an order by pay would tell a supervisor of it. */
function partsBy(
  shares: Share[],
  ownerOf: (share: Share) => Named,
): (GrossPart & { id: string | null; name: string | null })[] {
  return groupsOf(shares, (share) => ownerOf(share)?.id)
    .map((group) => ({ id: null, name: null, ...ownerOf(group[0]), ...partOf(group) }))
    .sort((a, b) => Number(!a.id) - Number(!b.id) || b.workedMinutes - a.workedMinutes);
}

function partOf(shares: Share[]): GrossPart {
  const byCode = groupsOf(shares, ({ first }) => first.item.code).map((group) => ({
    ...group[0].first.item,
    ...totalOf(group),
  }));
  return { ...totalOf(shares), byCode };
}

function totalOf(shares: Share[]): Omit<LineSum, 'first'> {
  return {
    minutes: shares.reduce((sum, { minutes }) => sum + minutes, 0),
    workedMinutes: shares.reduce((sum, { workedMinutes }) => sum + workedMinutes, 0),
    amount: sumAmounts(shares.map(({ amount }) => amount)),
  };
}
