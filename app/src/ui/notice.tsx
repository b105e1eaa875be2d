import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { GUTTER, RADIUS, TONES, TOUCH_SIZE, type Tone } from './theme';
import { useGrounds } from './themed-styles';
import { Touchable } from './touchable';

interface NoticeProps {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: Glyph;
  /** Leads to where it can be put right. */
  onPress?: () => unknown;
}

export function Notice({ title, body, tone = 'attention', icon, onPress }: NoticeProps): ReactNode {
  const { ink, ground } = TONES[tone];
  const surface = [styles.notice, useGrounds()[ground]];
  const notice = (
    <Row role={tone === 'error' ? 'alert' : undefined} style={surface}>
      <Icon glyph={icon ?? (tone === 'error' ? CircleAlert : Info)} color={ink} size={20} />
      <Column gap={2} grow>
        <Text variant="strong" color={ink}>
          {title}
        </Text>
        {body ? (
          <Text variant="caption" color={ink}>
            {body}
          </Text>
        ) : null}
      </Column>
      {onPress && <Icon glyph={ChevronRight} color={ink} size={18} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{notice}</Touchable> : notice;
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADIUS.card,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
});
