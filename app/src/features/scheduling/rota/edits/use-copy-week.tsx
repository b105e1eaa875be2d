import type { Reply } from '@attendance/contract';
import { addDays } from '@attendance/domain/calendar';
import { COPY_SKIP_REASONS } from '@attendance/domain/schedules';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient, useWrite } from '#runtime';
import { useToast, type ButtonProps } from '#ui';
import { strings } from '../strings';
import { byMember } from '../week/rows';
import type { RotaWeek } from '../week/use-week';
import { EditNotice, listSome } from './edit-notices';
import type { RotaEditor } from './use-editor';
import { useOutbox } from './use-outbox';

type Copied = Reply<'copyRota'> & { from: string; count: number; kept: number; isCut?: boolean };

/** The button, and a notice of what it left out. Days that are drafted already stay, since they may be someone else's work. */
export function useCopyWeek(
  week: RotaWeek,
  editor: RotaEditor,
): { button: ButtonProps; notice: ReactNode } {
  const t = useStrings(strings);
  const format = useFormat();
  const toast = useToast();
  const write = useWrite();
  const outbox = useOutbox();
  const { api } = useClient();
  const [copied, setCopied] = useState<Copied>();

  const copying = useAction(async () => {
    const { from, teamId, page, others, sums } = week;
    await outbox.flush();
    const reply = await write('copyRota', {
      body: { from: addDays(from, -7), to: from, teamId, replaceDrafts: false },
    });
    const query = { from, teamId, ...page };
    const { members, distinctDays } = await api.refresh('getRota', { query });
    const kept = sums.draftCount;
    // Undo would reach only the people who are shown.
    if (others)
      return setCopied({
        ...reply,
        from,
        count: Math.max(0, reply.drafts - kept),
        kept,
        isCut: true,
      });

    const days = members.flatMap(({ id, drafts = [] }) =>
      drafts.flatMap((place, index) => {
        const cell = week.rowOf(id)?.cells[index];
        return cell && !cell.isDraft && place !== null
          ? { cell, blocks: distinctDays[place]?.blocks }
          : [];
      }),
    );
    editor.remember(days);
    if (reply.skipped.length + kept === 0) toast(t.copied(days.length));
    else setCopied({ ...reply, from, count: days.length, kept });
  });

  function linesOf({ skipped, kept, count, isCut }: Copied): string[] {
    const lines = COPY_SKIP_REASONS.flatMap((reason) => {
      const people = [...byMember(skipped.filter((day) => day.reason === reason)).values()].map(
        (days) =>
          `${days[0]?.displayName} (${days.map(({ date }) => format.day(date)).join(', ')})`,
      );
      return people.length > 0
        ? `${t.skipped[reason]}: ${listSome(people, t.andMore).join(', ')}`
        : [];
    });
    if (kept > 0) lines.push(t.draftsKept(kept));
    return isCut && count > 0 ? [t.copiedForAll, ...lines] : lines;
  }

  return {
    button: {
      label: t.copyLastWeek,
      icon: Copy,
      look: 'soft',
      busy: copying.busy,
      disabled: !week.query.data,
      onPress: copying.run,
    },
    notice: copied?.from === week.from && (copied.count === 0 || week.sums.draftCount > 0) && (
      <EditNotice
        tone="primary"
        title={t.copied(copied.count)}
        lines={linesOf(copied)}
        actions={[{ label: t.dismiss, onPress: () => setCopied(undefined) }]}
      />
    ),
  };
}
