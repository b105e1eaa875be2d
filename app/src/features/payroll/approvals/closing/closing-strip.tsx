import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '#i18n';
import {
  Card,
  Icon,
  RADIUS,
  Row,
  Text,
  TONES,
  TOUCH_SIZE,
  Touchable,
  useGrounds,
  useIsWide,
} from '#ui';
import { strings } from '../strings';

export interface ClosingStep {
  label: string;
  detail?: string;
  isDone: boolean;
  onPress?: () => unknown;
}

export function ClosingStrip({
  steps,
  children,
}: {
  steps: ClosingStep[];
  children: ReactNode;
}): ReactNode {
  const t = useStrings(strings);
  const grounds = useGrounds();
  const isWide = useIsWide();
  const current = steps.findIndex(({ isDone }) => !isDone);

  return (
    <Card
      role="group"
      aria-label={t.closing}
      style={[styles.strip, { columnGap: isWide ? 14 : 8 }]}
    >
      {steps.map(({ label, detail, isDone, onPress }, index) => {
        const { ink, ground } =
          TONES[isDone ? 'primary' : index === current ? 'attention' : 'neutral'];
        const step = (
          <Row gap={8} style={{ minHeight: TOUCH_SIZE }}>
            <View
              style={[styles.number, grounds[ground]]}
              {...(isDone && { role: 'img', 'aria-label': t.done })}
            >
              {isDone ? (
                <Icon glyph={Check} color={ink} size={14} />
              ) : (
                <Text variant="label" color={ink}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Text variant={index === current ? 'strong' : 'body'}>{label}</Text>
            {detail ? <Text color="muted">{detail}</Text> : null}
          </Row>
        );
        return (
          <Fragment key={index}>
            {isWide && index > 0 && <Icon glyph={ChevronRight} color="muted" size={16} />}
            <View style={[styles.step, !isWide && styles.half]}>
              {onPress ? <Touchable onPress={onPress}>{step}</Touchable> : step}
            </View>
          </Fragment>
        );
      })}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 0,
    paddingVertical: 0,
  },
  step: { maxWidth: '100%' },
  half: { minWidth: '45%' },
  number: {
    minWidth: 24,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
