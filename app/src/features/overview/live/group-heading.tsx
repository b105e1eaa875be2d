import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Heading, Icon, Pill, Row } from '#ui';
import type { Group } from './live-rows';
import { strings } from './strings';

const LOOKS = {
  zone: { icon: MapPin, tone: 'primary' },
  no_zone: { icon: MapPinOff, tone: 'primary' },
  on_break: { icon: Coffee, tone: 'neutral' },
  not_arrived: { icon: ClockAlert, tone: 'attention' },
  clocked_out: { icon: LogOut, tone: 'attention' },
  leave: { icon: TreePalm, tone: 'neutral' },
  sick: { icon: Thermometer, tone: 'neutral' },
} as const;

export function GroupHeading({
  group: { kind, zoneName, people, size },
}: {
  group: Group;
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { icon, tone } = LOOKS[kind];
  return (
    <Row style={{ minHeight: 56, paddingVertical: 8 }}>
      <Icon glyph={icon} />
      <Heading style={{ flex: 1 }}>
        {{ zone: zoneName, no_zone: t.noZone, ...t.states }[kind]}
      </Heading>
      <Pill tone={tone} label={format.decimal(size ?? people.length)} />
    </Row>
  );
}
