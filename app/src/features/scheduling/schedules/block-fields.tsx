import { MAX_BLOCKS_PER_DAY } from '@attendance/contract';
import type { Block, BlockTimes } from '@attendance/domain/schedules';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import type { FieldBinding } from '#runtime';
import { Button, Column, Divider, IconButton, Row, TimeField } from '#ui';
import { dayStrings } from './strings';
import { endsNextDay, likelyBreak } from './typed-blocks';

/** Sets a button level with the box of a labelled field. */
const UNDER_LABEL = { marginTop: 25, marginHorizontal: -8 };

interface BlockFieldsProps {
  most?: number;
  blocks: FieldBinding<Block[]>;
  bindTime: (name: `blocks.${number}.${keyof BlockTimes}`) => Omit<FieldBinding<string>, 'value'>;
  /** More fields, under a block's times. */
  renderRest?: (block: Block, index: number) => ReactNode;
}

/** The times of one day's blocks and breaks. */
export function BlockFields({
  most = MAX_BLOCKS_PER_DAY,
  blocks: { value: blocks, onChange },
  bindTime,
  renderRest,
}: BlockFieldsProps): ReactNode {
  const t = useStrings(dayStrings);

  const replace = (index: number, ...others: Block[]): void =>
    onChange(blocks.flatMap((block, place) => (place === index ? others : block)));

  const timeField = (index: number, time: keyof BlockTimes, hint?: string): ReactNode => (
    <Column grow>
      <TimeField
        label={index > 0 ? `${t[time]} ${index + 1}` : t[time]}
        hint={hint}
        selectTextOnFocus
        {...bindTime(`blocks.${index}.${time}`)}
        value={blocks[index]?.[time] ?? ''}
      />
    </Column>
  );

  const removeButton = (label: string, onPress: () => void): ReactNode => (
    <Column style={UNDER_LABEL}>
      <IconButton label={label} icon={X} color="muted" onPress={onPress} />
    </Column>
  );

  return (
    <Column gap={8}>
      {blocks.map((block, index) => (
        <Column key={index} gap={8}>
          {index > 0 && <Divider />}
          <Row align="flex-start">
            {timeField(index, 'start')}
            {timeField(index, 'end', endsNextDay(block) ? t.endsNextDay : undefined)}
            {blocks.length > 1 && removeButton(t.removeBlock, () => replace(index))}
          </Row>
          {block.breakStart === undefined ? (
            <Button
              label={t.addBreak}
              icon={Coffee}
              look="plain"
              compact
              onPress={() => replace(index, { ...block, ...likelyBreak(block) })}
            />
          ) : (
            <Row align="flex-start">
              {timeField(index, 'breakStart')}
              {timeField(index, 'breakEnd')}
              {removeButton(t.removeBreak, () =>
                replace(index, { start: block.start, end: block.end }),
              )}
            </Row>
          )}
          {renderRest?.(block, index)}
        </Column>
      ))}
      {blocks.length < most && (
        <Button
          label={t.addBlock}
          icon={Plus}
          look="plain"
          compact
          onPress={() => onChange([...blocks, { start: '', end: '' }])}
        />
      )}
    </Column>
  );
}
