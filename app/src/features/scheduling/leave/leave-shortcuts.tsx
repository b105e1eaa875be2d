import type { LocalDate } from '@attendance/domain/calendar';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { Button, Column, Row } from '#ui';
import { useLeaveTypes } from '../../terms/leave-types';
import { SickSheet } from './form/sick-sheet';
import { strings } from './strings';

/** For Today. `date` is that of the working day in view, which for a night shift may be yesterday. */
export function LeaveShortcuts({ date, isOff }: { date: LocalDate; isOff: boolean }): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const [isReporting, setIsReporting] = useState(false);
  const sickness = useLeaveTypes().offered.find(({ kind }) => kind === 'sick');
  return (
    <Row wrap gap={8}>
      <Column style={styles.half}>
        <Button
          label={t.myLeave}
          icon={TreePalm}
          look="soft"
          compact
          onPress={() => go.to('MyLeave')}
        />
      </Column>
      {sickness && !isOff && (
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
      {sickness && isReporting && (
        <SickSheet
          draft={{ typeId: sickness.id, from: date, to: date }}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, maxWidth: '100%' } });
