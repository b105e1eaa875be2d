import { STAFF_DETAILS, type ImportedRow, type StaffDetail } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import { useMemo, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient, useGo } from '#runtime';
import {
  Button,
  Card,
  Column,
  ListCard,
  ListRow,
  NothingFound,
  Notice,
  Pill,
  Row,
  TableScreen,
  Text,
  useIsWide,
  useSearch,
  useToast,
  type ButtonProps,
} from '#ui';
import { useLeaveTypes, useQuantity } from '../../terms/leave-types';
import { choiceStrings } from './choice-strings';
import { ColumnsRow } from './columns-row';
import { DateOrderCard } from './date-order-card';
import { ImportQuestions } from './import-questions';
import { RatesDateRow } from './rates-date-row';
import { strings } from './strings';
import { requestFor, type Revise, type StaffFile } from './use-staff-file';

/** Changes to people already there come first, since they most need a look. */
const OUTCOMES = ['updated', 'added', 'unchanged'] as const;
const TONES = { updated: 'attention', added: 'primary', unchanged: 'neutral' } as const;
const SHARES = {
  displayName: 2,
  email: 2.4,
  hourlyRate: 1.6,
  monthlySalary: 2,
  monthlyHours: 1.2,
  payrollId: 1,
  team: 1.4,
  hiredOn: 1.4,
};

/** They have a column only where some row has one. */
const RARER_DETAILS: StaffDetail[] = ['monthlySalary', 'monthlyHours', 'team', 'hiredOn'];

interface ImportPreviewProps {
  file: StaffFile & { kind: 'good' };
  choosing: ButtonProps;
  revise: Revise;
}

export function ImportPreview({ file, choosing, revise }: ImportPreviewProps): ReactNode {
  const t = { ...useStrings(strings), ...useStrings(choiceStrings) };
  const format = useFormat();
  const { api } = useClient();
  const go = useGo();
  const toast = useToast();
  const isWide = useIsWide();
  const quantity = useQuantity();
  const { nameOf } = useLeaveTypes();
  const { preview } = file;
  const search = useSearch(preview.rows.length);
  const rows = useMemo(() => {
    const found = filterByText(preview.rows, search.sought, ({ displayName }) => displayName);
    return OUTCOMES.flatMap((outcome) => found.filter((row) => row.outcome === outcome));
  }, [preview, search.sought]);

  const apply = useAction(async () => {
    const { added, updated } = await api.call('importMembers', requestFor(file));
    toast(t.done(added, updated));
    go.instead('Team');
  });

  const details = STAFF_DETAILS.filter(
    (detail) =>
      !RARER_DETAILS.includes(detail) ||
      preview.rows.some((row) => row[detail] ?? row.before[detail]),
  );
  const writers: Partial<Record<StaffDetail, (value: string) => string>> = {
    hourlyRate: format.money,
    hiredOn: format.date,
    monthlySalary: (salary) => (isWide ? format.money(salary) : t.aMonth(format.money(salary))),
    monthlyHours: (hours) => t.hours(format.decimal(hours)),
  };

  /** "old → new" where it changes. */
  const describe = (row: ImportedRow, detail: StaffDetail): string =>
    [row.before[detail], row[detail]]
      .flatMap((value) => value ?? [])
      .map((value) => writers[detail]?.(value) ?? value)
      .concat(row.before[detail] && !row[detail] ? '–' : [])
      .join(' → ');
  const balancesOf = ({ balances = [] }: ImportedRow): string =>
    balances
      .map(({ typeId, balance, unit }) => `${nameOf(typeId)}: ${quantity(balance, unit)}`)
      .join(' · ');
  const outcomeOf = ({ outcome, staysRemoved }: ImportedRow): ReactNode => (
    <Pill label={staysRemoved ? t.staysRemoved : t.outcomes[outcome]} tone={TONES[outcome]} />
  );

  const undated = preview.rows.filter(
    ({ outcome, monthlySalary, hiredOn, before }) =>
      monthlySalary && !hiredOn && (outcome === 'added' || before.monthlySalary === null),
  ).length;
  const count = preview.added + preview.updated;
  const unanswered = preview.questions.filter(({ answer }) => answer === null).length;
  const buttons = (
    <>
      <Button {...choosing} look="soft" compact />
      {count + unanswered > 0 && (
        <Button
          label={unanswered > 0 ? t.unanswered(unanswered) : t.apply(count)}
          disabled={unanswered > 0}
          compact={isWide}
          busy={apply.busy || file.isStale}
          onPress={apply.run}
        />
      )}
    </>
  );

  return (
    <TableScreen
      title={t.title}
      eyebrow={file.name}
      actions={isWide && <Row gap={8}>{buttons}</Row>}
      footer={!isWide && buttons}
      above={
        <>
          <Card>
            <Row wrap>
              {OUTCOMES.map((outcome) => (
                <Column key={outcome} gap={0} style={{ flexGrow: 1 }}>
                  <Text variant="caption">{t.outcomes[outcome]}</Text>
                  <Text variant="figure">{format.decimal(preview[outcome])}</Text>
                </Column>
              ))}
            </Row>
          </Card>
          {count + unanswered === 0 && <Notice tone="primary" title={t.nothingNew} />}
          {undated > 0 && (
            <Notice title={t.undatedSalaries(undated)} body={t.undatedSalariesHint} />
          )}
          <ListCard>
            <ColumnsRow file={file} revise={revise} />
            {preview.rows.some((row) => row.hourlyRate ?? row.monthlySalary) && (
              <RatesDateRow file={file} revise={revise} />
            )}
          </ListCard>
          <DateOrderCard file={file} revise={revise} />
          {preview.newTeams.length > 0 && (
            <Notice title={t.newTeams(preview.newTeams.join(', '))} />
          )}
          {preview.questions.length > 0 && (
            <ImportQuestions questions={preview.questions} revise={revise} />
          )}
          {search.field}
        </>
      }
      empty={preview.rows.length > 0 ? <NothingFound /> : undefined}
      items={rows}
      keyOf={({ row }) => String(row)}
      columns={[
        ...details.map((detail) => ({
          title: t.details[detail],
          share: SHARES[detail],
          render: (row: ImportedRow) => (
            <Column grow>
              <Text>{describe(row, detail)}</Text>
            </Column>
          ),
        })),
        ...(preview.rows.some(balancesOf)
          ? [{ title: t.openingBalances, share: 2, render: balancesOf }]
          : []),
        { title: '', share: 1.2, align: 'right', render: outcomeOf },
      ]}
      renderCompact={(row) => {
        const [name = '', ...others] = details.map((detail) => describe(row, detail));
        return (
          <ListRow
            title={name}
            subtitle={[...others, balancesOf(row)].filter(Boolean).join(' · ')}
            trailing={outcomeOf(row)}
          />
        );
      }}
    />
  );
}
