import { STAFF_DETAILS } from '@attendance/contract';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { describeReason, useFormat, useStrings } from '#i18n';
import { useAction, useClient, useDevice } from '#runtime';
import { Button, EmptyState, Heading, ListCard, ListRow, ListScreen, Notice, Screen } from '#ui';
import { ColumnsRow } from './columns-row';
import { DateOrderCard } from './date-order-card';
import { ImportPreview } from './import-preview';
import { strings } from './strings';
import { useStaffFile } from './use-staff-file';

export default function ImportScreen(): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const { api } = useClient();
  const { files } = useDevice();
  const [file, choose, revise] = useStaffFile();
  const template = useAction(async () =>
    files.share(await api.call('getImportTemplate', { query: { language } })),
  );
  const choosing = {
    label: file ? t.chooseAgain : t.choose,
    icon: FileUp,
    busy: choose.busy,
    onPress: choose.run,
  };

  if (file?.kind === 'good')
    return <ImportPreview file={file} choosing={choosing} revise={revise} />;

  const columns = file && file.columns.length > 0 && (
    <ListCard>
      <ColumnsRow file={file} revise={revise} />
    </ListCard>
  );
  const frame = { title: t.title, eyebrow: file?.name, footer: <Button {...choosing} /> };
  if (file?.kind === 'bad_rows') {
    return (
      <ListScreen
        {...frame}
        above={
          <>
            <Notice tone="error" title={t.problems(file.problems.length)} body={t.problemsHint} />
            <DateOrderCard file={file} revise={revise} />
            {columns}
          </>
        }
        items={[...file.problems.entries()]}
        keyOf={([index]) => String(index)}
        renderItem={([, { row = 0, field, reason, subject }]) => (
          <ListRow
            title={[t.place(String(row), field), subject].filter(Boolean).join(' · ')}
            subtitle={describeReason(language, reason)}
          />
        )}
      />
    );
  }

  return (
    <Screen {...frame}>
      {file && <Notice tone="error" title={file.why} />}
      {columns}
      <EmptyState
        icon={FileSpreadsheet}
        title={t.intro}
        body={t.introBody}
        action={{ label: t.template, icon: Download, busy: template.busy, onPress: template.run }}
      />
      <Heading>{t.columns}</Heading>
      <ListCard>
        {STAFF_DETAILS.map((detail) => (
          <ListRow key={detail} title={t.details[detail]} subtitle={t.detailHints[detail]} />
        ))}
      </ListCard>
    </Screen>
  );
}
