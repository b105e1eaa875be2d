import {
  AUDIT_SUBJECTS,
  type AuditEntry,
  type AuditSubject,
  type AuditTopic,
} from '@attendance/contract';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Download from 'lucide-react-native/icons/download';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useFormat } from '#i18n';
import { Column, Icon, Row, Text, useIsWide, type Glyph } from '#ui';

const ICONS: Record<AuditTopic, Glyph> = {
  pay: Coins,
  hours: Clock,
  people: Users,
  settings: Settings,
  files: Download,
};

export function EntryRow({ action, at, sentence, details }: AuditEntry): ReactNode {
  const format = useFormat();
  const isWide = useIsWide();
  // A newer server may know subjects that this app does not.
  const topic = AUDIT_SUBJECTS[action.split('.')[0] as AuditSubject] ?? 'settings';
  const time = (
    <Text variant="caption" style={{ flexShrink: 0 }}>
      {format.fullDateTime(at)}
    </Text>
  );

  return (
    <Row style={{ paddingVertical: isWide ? 8 : 12, alignItems: 'flex-start' }}>
      <Icon glyph={ICONS[topic]} color="primary" size={20} />
      <Column gap={2} grow>
        <Text>{sentence}</Text>
        {details.map(({ label, was, value }) => (
          <Text key={label} variant="caption">
            {label}: {was !== null && `${was} → `}
            <Text variant="label">{value}</Text>
          </Text>
        ))}
        {!isWide && time}
      </Column>
      {isWide && time}
    </Row>
  );
}
