import type { Block } from '@attendance/domain/schedules';
import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useFormat, useStrings } from '#i18n';
import { FormProblem, useForm } from '#runtime';
import { Button, Sheet, Text, TextField } from '#ui';
import { BlockFields, typedBlocks } from '../../schedules';
import type { RotaCell } from '../week/rows';
import { PlaceFields } from './place-fields';
import { strings } from './strings';

const schema = z.object({ blocks: typedBlocks });

interface BlocksSheetProps {
  name: string;
  cell: RotaCell;
  /** With the day as it was when the sheet opened, so that a change made since is not overwritten. */
  onSave: (change: { cell: RotaCell; blocks: Block[] }) => void;
  onClose: () => void;
}

/** Each of a day's blocks in full. */
export function BlocksSheet({ name, onSave, onClose, ...props }: BlocksSheetProps): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const format = useFormat();
  const [cell] = useState(props.cell);
  const form = useForm({
    schema,
    defaults: { blocks: [...cell.blocks] },
    guarded: false,
    save: async ({ blocks }) =>
      onSave({ cell: isEqual(cell.blocks, props.cell.blocks) ? props.cell : cell, blocks }),
  });
  const blocks = form.field('blocks');

  const renderRest = (block: Block, index: number): ReactNode => (
    <>
      {blocks.value.length > 1 && (
        <PlaceFields
          blocks={[block]}
          onChange={(place) => blocks.onChange(blocks.value.with(index, { ...block, ...place }))}
        />
      )}
      <TextField
        label={index > 0 ? `${t.note} ${index + 1}` : t.note}
        hint={t.noteHint}
        {...form.field(`blocks.${index}.note`)}
        value={block.note ?? ''}
      />
    </>
  );

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Button label={t.save} onPress={form.submit} />
        </>
      }
    >
      <Text color="muted">{format.longDay(cell.date)}</Text>
      <BlockFields blocks={blocks} bindTime={form.field} renderRest={renderRest} />
    </Sheet>
  );
}
