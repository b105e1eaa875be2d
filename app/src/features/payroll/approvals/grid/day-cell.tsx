import type { DayNote } from '@attendance/contract';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '#i18n';
import { Icon, Text, TONES, useGrounds, type Tone } from '#ui';
import { dayHours, hoursAndMinutes } from '../rows';
import { strings } from '../strings';

interface DayCellProps {
  worked: number;
  overtime: number;
  note: DayNote | undefined;
}

function toneOf({ needsLook, isOnShift, leave, checks }: DayNote): Tone | null {
  if (needsLook) return 'attention';
  if (isOnShift) return 'primary';
  return leave || checks.includes('no_show') ? 'neutral' : null;
}

/** A day that has more to it than its hours. */
export function DayCell({ worked, overtime, note }: DayCellProps): ReactNode {
  const t = useStrings(strings);
  const grounds = useGrounds();
  const hours = dayHours(worked, overtime);
  const tone = note && toneOf(note);
  if (!tone)
    return (
      <Text variant="caption" color={overtime > 0 ? 'attention' : 'text'}>
        {hours}
      </Text>
    );

  const { needsLook, isOnShift, leave, checks } = note;
  const words = [
    isOnShift ? t.onShift : [],
    leave ? (leave.name ?? (leave.code === 'sick' ? t.sick : t.leave)) : [],
    checks.includes('request') ? t.checks.request : [],
    checks.includes('no_show') ? t.noShow : [],
  ].flat();
  const word = worked === 0 && words[0];
  const { ink, ground } = TONES[tone];
  const told = new Set([word || hours, ...words, ...checks.map((check) => t.checks[check])]);
  return (
    <View role="img" aria-label={[...told].join(', ')} style={[styles.chip, grounds[ground]]}>
      {needsLook && !word && <Icon glyph={Flag} color={ink} size={10} />}
      <Text
        variant={word ? 'tiny' : 'label'}
        color={ink}
        numberOfLines={word ? 2 : 1}
        align="center"
        style={[word ? styles.word : null, needsLook && styles.urgent]}
      >
        {word || hoursAndMinutes(worked)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    maxWidth: 84,
    minHeight: 26,
    marginHorizontal: 1,
    borderRadius: 7,
  },
  word: { lineHeight: 12 },
  urgent: { fontWeight: '600' },
});
