import type { Member, ProposedChange, RateRow, Reply } from '@attendance/contract';
import type { Rate } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { FormScreen, RemoveButton, useFinish, useForm, useGo, useToday, useWrite } from '#runtime';
import { Card } from '#ui';
import { CostPreview } from '../../payroll/cost-preview';
import { currentTerm, StartOfTerm, TermHistory, useSince, useTermEditing } from '../dated-terms';
import { JobRatesList } from './job-rates-list';
import { strings } from './strings';
import { typedWage, type EnteredWage } from './typed-wage';
import { WageFields } from './wage-fields';

interface RateFormProps {
  member: Member;
  history: Reply<'listRates'>;
  correcting: RateRow | undefined;
}

export function RateForm({ member, history, correcting }: RateFormProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const go = useGo();
  const finish = useFinish();
  const since = useSince();
  const { id: memberId, leftOn } = member;
  const { items: rates, revision, hasLockedDays, jobRates } = history;
  const editing = useTermEditing({
    terms: rates,
    correcting,
    firstCoversAll: true,
    startIsOpen: !hasLockedDays,
  });
  const current = currentTerm(rates, useToday());
  const model = correcting ?? current;
  // Without one, a starter's first month would be paid in full.
  const asksHireDate = !member.hiredOn && !rates.some((rate) => rate.monthlySalary);
  const toEdit = (amount?: string | null): string => (amount ? format.decimalToEdit(amount) : '');

  function titleOf({ hourlyRate, monthlySalary, monthlyHours, exempt }: Rate): string {
    const wage = monthlySalary
      ? t.aMonth(format.money(monthlySalary), format.decimal(monthlyHours ?? 0))
      : format.money(hourlyRate ?? '0');
    return exempt ? `${wage} · ${t.noOvertime}` : wage;
  }

  const form = useForm({
    schema: typedWage(asksHireDate),
    defaults: {
      isSalary: Boolean(model?.monthlySalary),
      hourlyRate: toEdit(correcting?.hourlyRate),
      monthlySalary: toEdit(correcting?.monthlySalary),
      monthlyHours: toEdit(model?.monthlyHours),
      hiredOn: '',
      exempt: model?.exempt ?? false,
      from: editing.opensOn,
    },
    record: {
      revision,
      lines: [...rates, ...jobRates].map((rate) => `${titleOf(rate)} · ${since(rate)}`),
    },
    async save({ hiredOn, ...wage }, seen) {
      const params = { id: memberId };
      if (hiredOn)
        await write('updateMember', { params, body: { hiredOn }, revision: member.revision });
      await write('setRate', {
        params,
        body: { ...wage, ...editing.datesOf(wage.from) },
        revision: seen,
      });
      finish(wage.monthlySalary ? t.salarySaved : t.saved);
    },
  });

  function changeOf({ hiredOn, ...wage }: EnteredWage): ProposedChange {
    const employment = hiredOn ? { hiredOn, leftOn } : undefined;
    return { rate: { ...wage, ...editing.datesOf(wage.from), memberId, employment } };
  }
  const entered = form.isEdited ? form.read() : undefined;

  return (
    <FormScreen
      title={t.title}
      eyebrow={format.person(member.displayName)}
      form={form}
      submitLabel={form.values.isSalary ? t.saveSalary : t.save}
    >
      <Card gap={16}>
        <WageFields form={form} asksHireDate={asksHireDate} />
        <StartOfTerm field={form.field('from')} editing={editing} />
      </Card>
      <CostPreview change={entered && changeOf(entered)} />
      {correcting && editing.isWhollyOpen && (
        <RemoveButton
          label={t.remove}
          consequence={t.removeBody}
          preview={<CostPreview change={{ removeRate: { memberId, from: correcting.from } }} />}
          form={form}
          remove={() =>
            write('removeRate', { params: { id: memberId, from: correcting.from }, revision })
          }
        />
      )}
      {!correcting && current?.hourlyRate ? (
        <JobRatesList memberId={memberId} jobRates={jobRates} />
      ) : null}
      {!correcting && (
        <TermHistory
          editing={editing}
          titleOf={titleOf}
          onCorrect={({ from }) => go.to('CorrectRate', { memberId, from })}
        />
      )}
    </FormScreen>
  );
}
