import type { PayrollGap, PayrollPreview } from '@attendance/contract';
import { DAY_CODES, isCodeOf } from '@attendance/domain/payroll';
import Hash from 'lucide-react-native/icons/hash';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo, useMembership } from '#runtime';
import { ListCard, ListRow, Notice, Row, Stat, Text } from '#ui';
import { useLineTitle } from '../pay-lines';
import { strings } from './strings';
import type { ShownFile } from './use-payroll-file';

const NAMES_SHOWN = 5;

/** What the file still needs, and how it adds up to gross. */
export function FileOverview({
  file,
  preview,
}: {
  file: ShownFile;
  preview: PayrollPreview;
}): ReactNode {
  const t = useStrings(strings);
  const { money, person } = useFormat();
  const titleOf = useLineTitle();
  const go = useGo();
  const mayFill = useMembership().may('pay.manage');
  const { layout, asked, settings } = file;
  const { gaps, payCodes, leftOut, gross } = preview;

  const countOf = (field: PayrollGap['field']): number =>
    gaps.filter((gap) => gap.field === field).length;
  const wanted = gaps.flatMap(({ field }) =>
    field === 'codes' || field === 'payrollId' || field === 'rate' ? [] : t.numbers[field],
  );
  if (countOf('codes') > 0) wanted.push(t.codesWanted(countOf('codes')));
  const openCodes = mayFill ? () => go.to('PayrollCodes', asked) : undefined;
  const given = payCodes.flatMap((item) => {
    const own = settings.data?.codes[item.code];
    return own && isCodeOf(layout, own) ? `${own} = ${titleOf(item)}` : [];
  });

  return (
    <>
      {!preview.locked && (
        <Notice icon={LockOpen} title={t.open} body={t.openBody} onPress={() => go.to('Reports')} />
      )}
      {wanted.length > 0 && (
        <Notice
          title={t.setUp(t.layouts[layout])}
          body={[...wanted, ...(mayFill ? [] : [t.askManager])].join(' · ')}
          onPress={openCodes}
        />
      )}
      {countOf('payrollId') > 0 && (
        <Notice
          title={t.idsWanted(countOf('payrollId'))}
          body={mayFill ? t.openEach : t.askManager}
        />
      )}
      {countOf('rate') > 0 && (
        <Notice
          title={t.ratesWanted(countOf('rate'))}
          onPress={mayFill ? () => go.to('MissingRates') : undefined}
        />
      )}

      {layout === 'puantaj' ? (
        <Text variant="caption">
          {DAY_CODES.map((code) => `${code}\u00a0${t.dayCodes[code]}`).join(' · ')}
        </Text>
      ) : (
        <Row wrap>
          <Stat label={t.inFile} value={money(preview.inFile)} />
          {Number(preview.standingSalaries) !== 0 && (
            <Stat label={t.salaries(t.layouts[layout])} value={money(preview.standingSalaries)} />
          )}
          {preview.byHand.length > 0 && (
            <Stat label={t.byHand} value={money(preview.byHandTotal)} color="attention" />
          )}
          <Stat
            label={t.gross}
            value={gross === null ? t.gaps.rate : money(gross)}
            color="primary"
          />
        </Row>
      )}
      {wanted.length === 0 && (payCodes.length > 0 || layout === 'adp' || layout === 'datev') && (
        <ListCard>
          <ListRow
            icon={Hash}
            title={t.codes}
            subtitle={given.join(' · ') || t.codeHints[layout]}
            onPress={openCodes}
          />
        </ListCard>
      )}
      {leftOut.length > 0 && (
        <Text variant="caption">
          {t.leftOut(
            leftOut.slice(0, NAMES_SHOWN).map(person).join(', '),
            Math.max(0, leftOut.length - NAMES_SHOWN),
          )}
        </Text>
      )}
    </>
  );
}
