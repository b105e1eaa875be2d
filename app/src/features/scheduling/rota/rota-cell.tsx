import type { RotaDay } from '@attendance/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { Text, TONES, TOUCH_SIZE, Touchable, useColors } from '#ui';
import { useLeaveWords } from '../leave';
import { describeHours } from '../schedules';
import { strings } from './strings';

const DAY_OFF = { ink: 'muted', ground: 'background' } as const;

interface RotaCellProps {
  /** Whose day it is and which, for a screen reader. */
  name: string;
  day: RotaDay;
  isWide: boolean;
  onPress: () => void;
}

export function RotaCell({
  name,
  day: { blocks, absence, leave, changed },
  isWide,
  onPress,
}: RotaCellProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const colors = useColors();
  const usualTone = blocks.length > 0 ? TONES.primary : DAY_OFF;
  const { ink, ground } = absence ? TONES.attention : usualTone;
  const words = useLeaveWords();
  const about = leave && words.onDay(leave);
  const mark = absence && (isWide ? about : t.kinds[absence]);
  const spans = blocks.map(({ start, end }) => format.timeSpan(start, end)).join('\n');
  // A phone's cell has room for "5:30p", one time to a line.
  const times = isWide
    ? spans
    : spans
        .toLowerCase()
        .replace(/\s([ap])m/g, '$1')
        .replace(/–/g, '\n');

  return (
    <Touchable
      aria-label={`${name}: ${[!absence && describeHours(format, blocks), about].filter(Boolean).join('. ')}${changed ? `. ${t.changed}` : ''}`}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: colors[ground], borderColor: colors[changed ? ink : ground] },
      ]}
    >
      <Text variant={isWide ? 'caption' : 'tiny'} color={ink} align="center">
        {mark ?? (times || t.kinds.off)}
      </Text>
      {about && !absence && (
        <Text variant="tiny" color="attention" align="center">
          {isWide ? about : t.kinds.leave + (leave.isApproved ? '' : '?')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 8,
  },
});
