import { dayInput, type NamedShift } from '@attendance/contract';
import { earliestFirst, scheduledMinutesOf, type Block } from '@attendance/domain/schedules';
import { foldText, readShifts } from '@attendance/domain/typed';
import { describeIssue, describeReason, useFormat, useStrings } from '#i18n';
import { describeHours } from '../../schedules';
import { strings } from '../strings';

/** Hours to put into days. */
export interface Paint {
  blocks: readonly Block[];
  source: 'typed' | 'named';
}

export const DAY_OFF: Paint = { blocks: [], source: 'typed' };

export function paintOf(shift: NamedShift): Paint {
  const { name: _name, ...block } = shift;
  return { blocks: [block], source: 'named' };
}

/** Reads hours, "off", or a named shift by its number or the start of its name. The words say how it was read, or why not. */
export function useHoursReader(
  named: readonly NamedShift[],
): (text: string) => { paint?: Paint; words: string } {
  const t = useStrings(strings);
  const format = useFormat();

  function namedBy(text: string): NamedShift | undefined {
    const sought = foldText(text);
    if (/^[1-9]?$/.test(sought)) return named[Number(sought) - 1];
    const alike = named.filter(({ name }) => foldText(name).startsWith(sought));
    return alike.length === 1 ? alike[0] : alike.find(({ name }) => foldText(name) === sought);
  }

  return (text) => {
    const reading = readShifts(text);
    if ('reason' in reading) {
      const shift = namedBy(text);
      return shift
        ? { paint: paintOf(shift), words: `${shift.name} · ${describeHours(format, [shift])}` }
        : { words: describeReason(format.language, reading.reason) };
    }
    const blocks = earliestFirst(reading.value);
    const [issue] = dayInput.safeParse(blocks).error?.issues ?? [];
    if (issue) return { words: describeIssue(format.language, issue) };
    const words = [
      describeHours(format, blocks),
      blocks.length > 0 && format.duration(scheduledMinutesOf(blocks)),
      blocks.some(({ start, end }) => end < start) && t.nextDayEnd,
    ];
    return { paint: { blocks, source: 'typed' }, words: words.filter(Boolean).join(' · ') };
  };
}
