import type { Me } from '@attendance/contract';
import { WallClock } from '@attendance/domain/calendar';
import type { Entry, QueueContents, Refused, Stamp } from './entries';

export interface SortedContents extends QueueContents {
  /** Refused in a company that the owner is not in now. They move back if the owner does. */
  leftBehind: Refused[];
}

/** Gives the owner's company to each entry that has none yet. */
export function bindToCompany(contents: QueueContents, owner: Me | undefined): QueueContents {
  if (!owner) return contents;
  const { company } = owner;
  const companyOf = ({ happenedAt }: Stamp): Stamp['company'] =>
    company && {
      id: company.id,
      name: company.name,
      utcOffsetMinutes: new WallClock(company.utcOffsets).offsetMinutesAt(happenedAt),
    };
  const bind = <Item extends Entry | Refused>(item: Item): Item =>
    item.company !== undefined || item.kind === 'consent'
      ? item
      : { ...item, company: companyOf(item) };
  return { ...contents, waiting: contents.waiting.map(bind), refused: contents.refused.map(bind) };
}

export function sortByCompany(contents: QueueContents, owner: Me | undefined): SortedContents {
  const isCurrent = ({ company }: Stamp): boolean =>
    !owner || company === undefined || (company !== null && company.id === owner.company?.id);
  return {
    ...contents,
    waiting: contents.waiting.filter(isCurrent),
    refused: contents.refused.filter(isCurrent),
    leftBehind: contents.refused.filter((refusal) => !isCurrent(refusal)),
  };
}
