import { sameBlocks, type Cycle } from '@attendance/domain/schedules';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import { useForm } from '#runtime';
import { Button, Choice, Sheet } from '#ui';
import { BlockFields } from './block-fields';
import { DayChips } from './day-chips';
import { describeHours, nameDay } from './describe-days';
import { dayStrings } from './strings';
import { typedBlocks, USUAL_BLOCK } from './typed-blocks';

const schema = z.object({ blocks: typedBlocks, copies: z.array(z.int()) });

interface DaySheetProps {
  days: Cycle;
  index: number;
  onChange: (days: Cycle) => void;
  onClose: () => void;
}

/** Edits one day of a week or a pattern, and copies it to others. */
export function DaySheet({ days, index, onChange, onClose }: DaySheetProps): ReactNode {
  const t = useStrings(dayStrings);
  const format = useFormat();
  const current = days[index] ?? [];
  const alike = [...days.keys()].filter((other) => sameBlocks(days[other] ?? [], current));
  const nearestHours = days.slice(0, index + 1).findLast((blocks) => blocks.length > 0) ?? [
    USUAL_BLOCK,
  ];

  const form = useForm({
    schema,
    defaults: { blocks: current, copies: [] },
    guarded: false,
    async save({ blocks, copies }) {
      onChange(
        days.map((day, other) => (other === index || copies.includes(other) ? blocks : day)),
      );
      onClose();
    },
  });
  const [blocks, copies] = [form.field('blocks'), form.field('copies')];
  const isWorking = blocks.value.length > 0;

  return (
    <Sheet
      title={nameDay(format, days, index).full}
      onClose={onClose}
      footer={<Button label={t.done} onPress={form.submit} />}
    >
      <Choice
        label={t.kindOfDay}
        hideLabel
        options={[
          { value: true, label: t.working },
          { value: false, label: t.off },
        ]}
        value={isWorking}
        onChange={(works) => works !== isWorking && blocks.onChange(works ? nearestHours : [])}
      />
      {isWorking && <BlockFields blocks={blocks} bindTime={form.field} />}
      {days.length > 1 && <DayChips label={t.copyTo} days={days} fixed={index} {...copies} />}
      {current.length > 0 && alike.length > 2 && (
        <Button
          label={t.allThatAre(describeHours(format, current))}
          icon={Copy}
          look="soft"
          compact
          onPress={() => copies.onChange([...copies.value, ...alike])}
        />
      )}
    </Sheet>
  );
}
