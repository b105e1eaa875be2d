import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { GUTTER, RADIUS, TONES, TOUCH_SIZE, useColors, type Tone } from './theme';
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
  const surface = {
    backgroundColor: useColors()[ground],
    borderRadius: RADIUS.card,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  };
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
