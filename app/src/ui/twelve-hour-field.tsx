import {
  inTwelveHours,
  readTime,
  UNKNOWN_HALF,
  withHalf,
  type HalfOfDay,
} from '@attendance/domain/typed';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';
import { RADIUS, TOUCH_SIZE, useColors } from './theme';
import { Touchable } from './touchable';

const HALVES = ['AM', 'PM'] as const;
const OTHER = { AM: 'PM', PM: 'AM' } as const;

/** A number pad has no letters, so AM or PM is a switch. It is never guessed. */
export function TwelveHourField({ value, onChange, onBlur, ...field }: TextFieldProps): ReactNode {
  const t = useStrings(commonStrings);
  const colors = useColors();
  // The half is held from the first key, or "130" would turn to PM on its way through "13".
  const [typing, setTyping] = useState<{ text: string; half: HalfOfDay | undefined }>();
  const aimedAt = useRef<HalfOfDay>('AM');
  const reading = readTime(value);
  const { digits, half } =
    'value' in reading
      ? inTwelveHours(reading.value)
      : { digits: value.replace(UNKNOWN_HALF, '').trim(), half: typing?.half };

  function type(text: string): void {
    const held = typing ? typing.half : half;
    setTyping({ text, half: held });
    onChange(withHalf(text, held));
  }

  function switchHalf(): void {
    const other = half ? OTHER[half] : aimedAt.current;
    setTyping('value' in reading ? undefined : { text: digits, half: other });
    onChange(withHalf(digits, other));
  }

  return (
    <TextField
      autoCorrect={false}
      {...field}
      value={typing && withHalf(typing.text, typing.half) === value ? typing.text : digits}
      onChange={type}
      onBlur={(event) => {
        setTyping(undefined);
        onBlur?.(event);
      }}
      trailing={
        <Touchable
          aria-label={t.switchHalf(field.label, half)}
          onPress={switchHalf}
          style={styles.switch}
        >
          {HALVES.map((each) => (
            <View
              key={each}
              onPointerDown={() => (aimedAt.current = each)}
              onTouchStart={() => (aimedAt.current = each)}
            >
              <Text
                variant="tiny"
                align="center"
                color={each === half ? 'onPrimary' : 'muted'}
                style={[styles.half, each === half && { backgroundColor: colors.primary }]}
              >
                {each}
              </Text>
            </View>
          ))}
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
  },
  half: { paddingVertical: 2, borderRadius: 6, fontWeight: '600', overflow: 'hidden' },
});
