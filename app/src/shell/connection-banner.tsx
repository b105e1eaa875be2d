import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStrings } from '../i18n';
import { useClient, useDevice, useSignal } from '../runtime';
import { GUTTER, Icon, Row, Text, useColors } from '../ui';
import { strings } from './strings';

export function ConnectionBanner({ canPunch }: { canPunch: boolean }): ReactNode {
  const t = useStrings(strings);
  const { attentionSoft } = useColors();
  const connection = useSignal(useClient().connection);
  const { updates } = useDevice();
  if (connection === 'online') return null;

  const { glyph, text } = {
    offline: { glyph: WifiOff, text: canPunch ? t.offlineScans : t.offline },
    update_required: { glyph: Download, text: updates ? t.updating : t.updateRequired },
  }[connection];
  return (
    <Row
      role="alert"
      gap={10}
      style={{ backgroundColor: attentionSoft, paddingHorizontal: GUTTER, paddingVertical: 12 }}
    >
      <Icon glyph={glyph} color="attention" size={18} />
      <Text variant="label" color="attention">
        {text}
      </Text>
    </Row>
  );
}
