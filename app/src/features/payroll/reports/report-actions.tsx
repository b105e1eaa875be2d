import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Button, Column, Row, useIsWide } from '#ui';
import { FILE_ICONS, type Sharing } from '../exports';
import { LockSheet, useLockMoves, type LockMove } from '../lock';
import type { ShownPeriod } from '../periods';
import { MoreSheet } from './more-sheet';
import { strings } from './strings';

interface ReportActionsProps {
  period: ShownPeriod;
  sharing: Sharing;
}

export function ReportActions({ period, sharing }: ReportActionsProps): ReactNode {
  const t = useStrings(strings);
  const isWide = useIsWide();
  const moves = useLockMoves(period);
  const [nextMove] = moves;
  const [sheet, setSheet] = useState<'more' | LockMove | null>(null);
  const close = (): void => setSheet(null);

  return (
    <Row wrap={isWide} gap={8} style={{ maxWidth: '100%' }}>
      {isWide && nextMove && (
        <Button
          label={nextMove.label}
          icon={nextMove.icon}
          look="soft"
          compact
          onPress={() => setSheet(nextMove)}
        />
      )}
      {isWide && (
        <Button
          label={t.excel}
          icon={FILE_ICONS.getWorkbook}
          look="soft"
          compact
          busy={sharing.underWay === 'getWorkbook'}
          onPress={() => sharing.share('getWorkbook')}
        />
      )}
      <Button
        label={t.more}
        icon={Ellipsis}
        look="soft"
        compact={isWide}
        disabled={sharing.underWay !== null}
        onPress={() => setSheet('more')}
      />
      <Column grow={!isWide}>
        <Button
          label={t.shareCsv}
          icon={FILE_ICONS.getReportCsv}
          compact={isWide}
          busy={sharing.underWay === 'getReportCsv'}
          onPress={() => sharing.share('getReportCsv')}
        />
      </Column>
      {sheet === 'more' ? (
        <MoreSheet
          moves={moves}
          onMove={setSheet}
          onShare={sharing.share}
          title={period.label}
          onClose={close}
        />
      ) : (
        sheet && <LockSheet move={sheet} onClose={close} />
      )}
    </Row>
  );
}
