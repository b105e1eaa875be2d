import type { Door } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { useClient } from '#runtime';
import { Column, IconButton, Row, Text } from '#ui';
import { strings } from './strings';

export function DoorClock({ door, now }: { door: Door; now: Instant }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { language } = useClient();
  const { width, height } = useWindowDimensions();
  // "12:00 PM" must fit where "12:00" does.
  const size = Math.min(width / 6, height / 6, 132) * (format.hourCycle === 'h12' ? 0.7 : 1);

  return (
    <Column gap={size / 6}>
      <Row align="flex-start">
        <Column gap={0} grow>
          <Text variant="title" role="heading" numberOfLines={2}>
            {door.company.name}
          </Text>
          <Text color="muted" numberOfLines={1}>
            {door.name}
          </Text>
        </Column>
        <IconButton
          label={t.otherLanguage}
          icon={Languages}
          color="muted"
          onPress={() => language.choose(format.language === 'en' ? 'tr' : 'en')}
        />
      </Row>
      <Column gap={0}>
        <Text
          variant="hero"
          allowFontScaling={false}
          style={{ fontSize: size, lineHeight: size * 1.1, letterSpacing: -size / 32 }}
        >
          {format.time(now)}
        </Text>
        <Text variant="figure" color="muted">
          {format.longDay(format.wallClock.dateAt(now))}
        </Text>
      </Column>
    </Column>
  );
}
