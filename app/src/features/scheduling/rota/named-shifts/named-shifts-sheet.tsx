import { field, MAX_NAMED_SHIFTS, type NamedShift } from '@attendance/contract';
import { faultsOfCycle, type Block } from '@attendance/domain/schedules';
import { readShifts } from '@attendance/domain/typed';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useStrings } from '#i18n';
import { FormProblem, useForm, useWrite } from '#runtime';
import { Button, Column, IconButton, Row, Sheet, Text, TextField } from '#ui';
import { PlaceFields } from '../panel/place-fields';
import type { RotaWords } from '../week/use-rota-words';
import { strings } from './strings';
import { useNamedShifts } from './use-named-shifts';

const typedShift = z.object({
  name: z.string(),
  hours: z.string(),
  unpaidBreak: z.string(),
  zoneId: z.string().optional(),
  jobId: z.string().optional(),
});

type TypedShift = z.input<typeof typedShift>;

const BLANK: TypedShift = { name: '', hours: '', unpaidBreak: '' };
const FIRST_LINES = 4;

/** A line with no name is none of the list, unless hours were typed on it. */
function schemaFor(
  untouched: readonly string[],
): z.ZodType<{ items: NamedShift[] }, { lines: TypedShift[] }> {
  const line = typedShift.transform(
    ({ name, hours, unpaidBreak, ...place }, context): NamedShift[] => {
      if (!name.trim() && untouched.includes(hours)) return [];
      const refuse = (path: keyof TypedShift, reason: string): [] => {
        context.addIssue({ code: 'custom', path: [path], params: { reason } });
        return [];
      };
      const read = (path: 'hours' | 'unpaidBreak', text: string): Block | undefined => {
        const reading = readShifts(text);
        if ('value' in reading && reading.value.length === 1) return reading.value[0];
        return refuse(path, 'reason' in reading ? reading.reason : 'not_hours').at(0);
      };

      const named = field.line(30).safeParse(name);
      for (const issue of named.error?.issues ?? []) context.addIssue({ ...issue, path: ['name'] });
      const times = read('hours', hours);
      const pause = unpaidBreak.trim() ? read('unpaidBreak', unpaidBreak) : undefined;
      if (!times || !named.success) return [];
      const block = { ...times, ...place, breakStart: pause?.start, breakEnd: pause?.end };
      const [fault] = faultsOfCycle([[block], []]);
      if (fault)
        return refuse(fault.field.startsWith('break') ? 'unpaidBreak' : 'hours', fault.reason);
      return [{ ...block, name: named.data }];
    },
  );
  return z.object({ lines: z.array(line) }).transform(({ lines }) => ({ items: lines.flat() }));
}

export function NamedShiftsSheet({
  words,
  onClose,
}: {
  words: RotaWords;
  onClose: () => void;
}): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const write = useWrite();
  const { items, proposed, revision } = useNamedShifts();
  const [expanded, setExpanded] = useState<number>();

  const lineOf = ({
    breakStart: start,
    breakEnd: end,
    zoneId,
    jobId,
    ...shift
  }: Block & { name?: string }): TypedShift => ({
    name: shift.name ?? '',
    hours: words.shifts([shift]),
    unpaidBreak: start && end ? words.shifts([{ start, end }]) : '',
    zoneId,
    jobId,
  });
  const offered = items.length > 0 ? [] : proposed.map(lineOf);
  const filled = [...items.map(lineOf), ...offered];
  const blanks = Math.min(
    MAX_NAMED_SHIFTS - filled.length,
    Math.max(1, FIRST_LINES - filled.length),
  );

  const form = useForm({
    schema: schemaFor(['', ...offered.map(({ hours }) => hours)]),
    defaults: { lines: [...filled, ...Array.from({ length: blanks }, () => BLANK)] },
    guarded: false,
    record: { revision, lines: items.map((shift) => `${shift.name} ${words.shifts([shift])}`) },
    save: (body, seen) => write('setNamedShifts', { body, revision: seen }).then(onClose),
  });
  const { value: lines, onChange: setLines } = form.field('lines');

  return (
    <Sheet
      title={t.namedShifts}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Button label={t.save} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      <Text color="muted">{t.about}</Text>
      {lines.map((line, index) => {
        const unpaidBreak = form.field(`lines.${index}.unpaidBreak`);
        const rest = [line.unpaidBreak, words.place(line)].filter(Boolean).join(' · ');
        const isExpanded = expanded === index || unpaidBreak.error !== undefined;
        return (
          <Column key={index} gap={8}>
            <Row gap={6} align="flex-start">
              <Column grow>
                <TextField
                  label={t.name(index + 1)}
                  hideLabel
                  placeholder={t.name(index + 1)}
                  hint={isExpanded ? undefined : rest}
                  {...form.field(`lines.${index}.name`)}
                />
              </Column>
              <Column grow>
                <TextField
                  label={t.hours(index + 1)}
                  hideLabel
                  placeholder="9-17"
                  autoCapitalize="none"
                  autoCorrect={false}
                  {...form.field(`lines.${index}.hours`)}
                />
              </Column>
              <Row gap={0} style={{ marginRight: -12 }}>
                <IconButton
                  label={t.more(index + 1)}
                  icon={Ellipsis}
                  color="muted"
                  onPress={() => setExpanded(isExpanded ? undefined : index)}
                />
                <IconButton
                  label={t.remove(index + 1)}
                  icon={X}
                  color="muted"
                  onPress={() => setLines(lines.filter((_, place) => place !== index))}
                />
              </Row>
            </Row>
            {isExpanded && (
              <>
                <TextField
                  label={t.unpaidBreak(index + 1)}
                  placeholder="12-12:30"
                  autoCapitalize="none"
                  {...unpaidBreak}
                />
                <PlaceFields
                  blocks={[line]}
                  onChange={(place) => setLines(lines.with(index, { ...line, ...place }))}
                />
              </>
            )}
          </Column>
        );
      })}
      {lines.length < MAX_NAMED_SHIFTS && (
        <Button
          label={t.add}
          icon={Plus}
          look="plain"
          compact
          onPress={() => setLines([...lines, BLANK])}
        />
      )}
    </Sheet>
  );
}
