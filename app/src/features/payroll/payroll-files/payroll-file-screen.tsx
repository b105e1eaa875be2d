import { FORMER_EMPLOYEE, type PreviewedPerson } from '@attendance/contract';
import { PAYROLL_LAYOUTS } from '@attendance/domain/payroll';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useMembership, useWrite } from '#runtime';
import {
  Choice,
  EmptyState,
  ListScreen,
  Heading,
  NothingFound,
  Row,
  Select,
  Text,
  Touchable,
  useIsWide,
  useSearch,
} from '#ui';
import { PeriodPicker } from '../periods';
import { FileButtons } from './file-buttons';
import { FileOverview } from './file-overview';
import { HandEntryRow, PersonHeading } from './person-heading';
import { PersonSheet } from './person-sheet';
import { previewItemsOf, type PreviewItem } from './preview-items';
import { PreviewRows } from './preview-rows';
import { strings } from './strings';
import { usePayrollFile } from './use-payroll-file';

const MAX_TABLE_COLUMNS = 12;

export default function PayrollFileScreen(): ReactNode {
  const t = useStrings(strings);
  const isWide = useIsWide();
  const write = useWrite();
  const mayFill = useMembership().may('pay.manage');
  const file = usePayrollFile();
  const { layout, settings } = file;
  const preview = file.preview.data;
  const columns = useMemo(
    () =>
      preview?.columns.map((column) => ({
        ...column,
        title: t.columns[column.title] ?? column.title.replaceAll('_', ' '),
      })),
    [preview?.columns, t],
  );
  const search = useSearch(preview?.people.length ?? 0, 20);
  const [opened, setOpened] = useState<PreviewedPerson | null>(null);
  const isTable = isWide && (columns?.length ?? 0) <= MAX_TABLE_COLUMNS;
  const items = useMemo(
    () => (preview ? previewItemsOf(preview, search.sought, isTable) : []),
    [preview, search.sought, isTable],
  );

  const renderItem = useCallback(
    (item: PreviewItem): ReactNode => {
      const shape = { columns: columns ?? [], isTable };
      if (item.kind === 'byHand')
        return item.entry ? (
          <HandEntryRow entry={item.entry} />
        ) : (
          <Heading style={{ paddingVertical: 12 }}>{t.enterByHand}</Heading>
        );
      if (item.kind === 'titles')
        return (
          <PreviewRows
            {...shape}
            heading={null}
            variant="caption"
            rows={[shape.columns.map(({ title }) => title)]}
          />
        );
      if (item.kind !== 'person')
        return (
          <PreviewRows
            {...shape}
            heading={<Text variant="strong">{t.everyone}</Text>}
            variant="strong"
            rows={[shape.columns.map(({ total }) => total)]}
          />
        );
      const { person, gap } = item;
      const rows = (
        <PreviewRows
          {...shape}
          heading={<PersonHeading person={person} gap={gap} />}
          rows={person.rows}
        />
      );
      return mayFill && person.employee !== FORMER_EMPLOYEE ? (
        <Touchable onPress={() => setOpened(person)}>{rows}</Touchable>
      ) : (
        rows
      );
    },
    [columns, isTable, mayFill, t],
  );

  async function rememberLayout(): Promise<void> {
    if (mayFill && settings.data?.layout !== layout)
      await write('setPayrollSettings', { body: { layout }, revision: settings.data?.revision });
  }

  function renderEmpty(): ReactNode {
    if (!preview) return <Pending query={settings.data ? file.preview : settings} />;
    return preview.people.length > 0 ? (
      <NothingFound />
    ) : (
      <EmptyState icon={Users} title={t.nobody} body={t.nobodyBody} />
    );
  }

  const LayoutField = isWide ? Choice : Select;
  const buttons = <FileButtons file={file} onTaken={rememberLayout} />;
  return (
    <>
      <ListScreen
        title={t.title}
        width="full"
        actions={
          <Row
            wrap
            justify="space-between"
            style={[{ maxWidth: '100%' }, isWide && { flexGrow: 1 }]}
          >
            <PeriodPicker period={file.period} />
            {isWide && buttons}
          </Row>
        }
        above={
          <>
            <LayoutField
              label={t.layout}
              hideLabel
              hint={t.layoutHints[layout]}
              options={PAYROLL_LAYOUTS.map((value) => ({ value, label: t.layouts[value] }))}
              value={layout}
              onChange={file.showLayout}
            />
            <LastUpdated query={file.preview} />
            {preview && <FileOverview file={file} preview={preview} />}
            {search.field}
          </>
        }
        items={items}
        keyOf={({ key }) => key}
        groupOf={({ kind }) => kind === 'byHand'}
        renderItem={renderItem}
        empty={renderEmpty()}
        footer={!isWide && buttons}
      />
      {opened && <PersonSheet person={opened} layout={layout} onClose={() => setOpened(null)} />}
    </>
  );
}
