import type { Today } from '@attendance/contract';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { useGo } from '#runtime';
import { Button, Column, Notice, Row } from '#ui';
import { SickSheet } from './form/sick-sheet';
import { strings } from './strings';

/** For Today, whose day may be yesterday for someone on a night shift. */
export function LeaveShortcuts({
  day: { date, absence, leaveMinutes },
  sickTypeId,
}: {
  day: Today['days'][number];
  sickTypeId: string | null;
}): ReactNode {
  const { duration } = useFormat();
  const t = useStrings(strings);
  const go = useGo();
  const [isReporting, setIsReporting] = useState(false);
  const isOff = absence !== null || leaveMinutes > 0;
  return (
    <Row wrap gap={8}>
      {leaveMinutes > 0 && (
        <Column style={styles.whole}>
          <Notice tone="neutral" icon={TreePalm} title={t.partOfToday(duration(leaveMinutes))} />
        </Column>
      )}
      <Column style={styles.half}>
        <Button
          label={t.myLeave}
          icon={TreePalm}
          look="soft"
          compact
          onPress={() => go.to('MyLeave')}
        />
      </Column>
      {sickTypeId && !isOff && (
        <Column style={styles.half}>
          <Button
            label={t.sickToday}
            icon={Thermometer}
            look="soft"
            compact
            onPress={() => setIsReporting(true)}
          />
        </Column>
      )}
      {sickTypeId && isReporting && (
        <SickSheet
          draft={{ typeId: sickTypeId, from: date, to: date }}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  half: { flexGrow: 1, maxWidth: '100%' },
});
