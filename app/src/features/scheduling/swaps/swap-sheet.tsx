import { reasonSchema } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import type { Block } from '@attendance/domain/schedules';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import { FormProblem, orEmpty, Pending, useForm, useQuery, useWrite } from '#runtime';
import { Button, Notice, Select, Sheet, Text, TextField, useToast } from '#ui';
import { describeHours } from '../schedules';
import { strings } from './strings';
import { useCoverWords } from './use-cover-words';

const schema = z.object({ note: orEmpty(reasonSchema) });
const NOTHING = 'nothing';

interface SwapSheetProps {
  date: LocalDate;
  /** Those of the day that have not begun. */
  blocks: readonly Block[];
  /** Whether they are all that the day has. */
  isWholeDay: boolean;
  onClose: () => void;
}

export function SwapSheet({ date, blocks, isWholeDay, onClose }: SwapSheetProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const words = useCoverWords();
  const write = useWrite();
  const toast = useToast();
  const [start, setStart] = useState(isWholeDay ? undefined : blocks[0]?.start);
  const [withMemberId, setWithMemberId] = useState<string>();
  const [wanted, setWanted] = useState<string>();

  const team = useQuery('listSwapOptions', { query: { date, start } });
  const theirs = useQuery(
    'listSwapOptions',
    { query: { date, start, withMemberId } },
    { enabled: withMemberId !== undefined },
  );
  const colleagues = [...(team.data?.items ?? [])].sort((a, b) => +b.isFree - +a.isFree);
  const colleague = colleagues.find(({ memberId }) => memberId === withMemberId);
  const returns = [
    ...(colleague?.isFree ? [{ value: NOTHING, label: t.nothing, terms: {} }] : []),
    ...(theirs.data?.inReturn ?? []).map(({ date: withDate, block }) => ({
      value: withDate + block.start,
      label: words.shift(withDate, [block]),
      terms: { withDate, withStart: block.start },
    })),
  ];
  const inReturn = returns.find(({ value }) => value === (wanted ?? NOTHING));

  const form = useForm({
    schema,
    defaults: { note: '' },
    guarded: false,
    async save({ note }) {
      if (!colleague || !inReturn) return;
      const terms = { date, start, withMemberId: colleague.memberId, ...inReturn.terms };
      await write('createSwap', { body: { ...terms, note: note ?? undefined } });
      toast(t.sent(colleague.displayName));
      onClose();
    },
  });

  return (
    <Sheet
      title={t.giveOrSwap}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Button label={t.send} disabled={!inReturn} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      <Text color="muted">{words.shift(date, blocks)}</Text>
      {blocks.length > 1 && (
        <Select
          label={t.whichHours}
          options={[
            ...(isWholeDay ? [{ value: undefined, label: t.wholeDay }] : []),
            ...blocks.map((block) => ({
              value: block.start,
              label: describeHours(format, [block]),
            })),
          ]}
          value={start}
          onChange={setStart}
        />
      )}
      {!team.data && <Pending query={team} />}
      {team.data && colleagues.length === 0 && <Notice tone="neutral" title={t.nobody} />}
      {colleagues.length > 0 && (
        <Select<string | undefined>
          label={t.colleague}
          options={colleagues.map(({ memberId, displayName, isFree }) => ({
            value: memberId,
            label: displayName,
            hint: isFree ? undefined : t.notFree,
          }))}
          value={withMemberId}
          onChange={(chosen) => {
            setWithMemberId(chosen);
            setWanted(undefined);
          }}
        />
      )}
      {colleague && returns.length === 0 && !theirs.data && <Pending query={theirs} />}
      {colleague && returns.length === 0 && theirs.data && <Notice title={t.noWay} />}
      {colleague && returns.length > 0 && (
        <>
          <Select<string | undefined>
            label={t.inReturn}
            options={returns}
            value={inReturn?.value}
            onChange={setWanted}
          />
          <TextField label={t.note} hint={t.howItWorks} {...form.field('note')} />
        </>
      )}
    </Sheet>
  );
}
