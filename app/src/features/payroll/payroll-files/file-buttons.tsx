import { FORMATS_OF_LAYOUT, type PayrollFormat } from '@attendance/domain/payroll';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useClient, useDevice } from '#runtime';
import { Button, Column, Row, useIsWide } from '#ui';
import { useMayShare } from '../exports';
import { strings } from './strings';
import type { ShownFile } from './use-payroll-file';

interface FileButtonsProps {
  file: ShownFile;
  onTaken: () => Promise<unknown>;
}

export function FileButtons({
  file: { asked, period, preview },
  onTaken,
}: FileButtonsProps): ReactNode {
  const t = useStrings(strings);
  const isWide = useIsWide();
  const { api } = useClient();
  const { files } = useDevice();
  const mayShare = useMayShare();
  const isDraft = preview.data?.locked === false;
  const [usual, other] = FORMATS_OF_LAYOUT[asked.layout];
  const take = useAction(async (format: PayrollFormat) => {
    if (
      !(await mayShare({
        from: period.from,
        to: period.to,
        pricesOrdinaryHours: asked.layout === 'summary',
      }))
    )
      return;
    const file = await api.call('getPayrollFile', { query: { ...asked, format, draft: isDraft } });
    if (format === 'html') await files.print(new TextDecoder().decode(file.bytes));
    else await files.share(file);
    await onTaken();
  });
  const disabled = preview.data?.gaps.length !== 0;

  return (
    <Row gap={8} style={{ maxWidth: '100%' }}>
      {other && (
        <Button
          label={other === 'html' ? t.print : t.excel}
          icon={other === 'html' ? Printer : Sheet}
          look="soft"
          compact={isWide}
          disabled={disabled || take.busy}
          onPress={() => take.run(other)}
        />
      )}
      <Column grow={!isWide}>
        <Button
          label={isDraft ? t.shareDraft : t.share}
          icon={Share}
          compact={isWide}
          busy={take.busy}
          disabled={disabled}
          onPress={() => take.run(usual)}
        />
      </Column>
    </Row>
  );
}
