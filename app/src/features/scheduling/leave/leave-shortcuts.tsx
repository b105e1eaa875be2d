import type { Today } from '@attendance/contract';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { useAction, useGo } from '#runtime';
import { Button, Column, Notice, Row } from '#ui';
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
  const [sheet, setSheet] = useState<ReactNode>(null);
  const reportSick = useAction(async (typeId: string) => {
    // Late, to keep its form off the first page.
    const { SickSheet } = await import('./form/sick-sheet');
    setSheet(<SickSheet draft={{ typeId, from: date, to: date }} onClose={() => setSheet(null)} />);
  });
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
            onPress={() => reportSick.run(sickTypeId)}
          />
        </Column>
      )}
      {sheet}
    </Row>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  half: { flexGrow: 1, maxWidth: '100%' },
});
