import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { commonStrings, useFormat, useStrings } from '#i18n';
import {
  FormProblem,
  MissingScreen,
  Pending,
  useFinish,
  useForm,
  useMembership,
  useQuery,
  useWrite,
} from '#runtime';
import { Button, Card, Heading, ListRow, ListScreen, Select, Text, useConfirm } from '#ui';
import { retentionStrings } from './retention-strings';

const USUAL_YEARS = [1, 2, 3, 4, 5, 6, 7, 10, 15, 30];

export default function RetentionScreen(): ReactNode {
  const { title } = useStrings(retentionStrings);
  const saved = useQuery('getRetention');
  return saved.data ? (
    <RetentionForm saved={saved.data.years} />
  ) : (
    <MissingScreen title={title} query={saved} />
  );
}

function RetentionForm({ saved }: { saved: number | null }): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(retentionStrings) };
  const format = useFormat();
  const write = useWrite();
  const finish = useFinish();
  const confirm = useConfirm();
  const labelOf = (years: number | null): string => (years ? t.years(years) : t.forEver);

  const form = useForm({
    schema: routes.setRetention.body,
    defaults: { years: saved },
    record: { revision: useMembership().company.revision, lines: [labelOf(saved)] },
    save: (body, revision) => write('setRetention', { body, revision }).then(() => finish(t.saved)),
  });
  const { years } = form.values;
  const preview = useQuery(
    'getRetention',
    { query: { years: String(years) } },
    { enabled: years !== null },
  );
  const erasures = preview.data?.items ?? [];

  async function submit(): Promise<void> {
    const [first] = erasures;
    if (first && form.isEdited) {
      const others = erasures.filter(({ erasedOn }) => erasedOn === first.erasedOn).length - 1;
      const body = t.sureBody(first.displayName, others, format.date(first.erasedOn));
      if (
        !(await confirm({
          title: t.sureTitle(labelOf(years)),
          body,
          action: t.sure,
          destructive: true,
        }))
      )
        return;
    }
    await form.submit();
  }

  const options = [...new Set([null, ...USUAL_YEARS, saved])].map((value) => ({
    value,
    label: labelOf(value),
  }));
  return (
    <ListScreen
      title={t.title}
      width="narrow"
      above={
        <>
          <Text color="muted">{t.intro}</Text>
          <Card>
            <Select label={t.keep} options={options} {...form.field('years')} />
          </Card>
          {erasures.length > 0 && <Heading>{t.order}</Heading>}
        </>
      }
      items={erasures}
      keyOf={({ memberId }) => memberId}
      renderItem={({ displayName, leftOn, erasedOn }) => (
        <ListRow
          title={displayName}
          subtitle={t.left(format.date(leftOn))}
          trailing={<Text>{format.date(erasedOn)}</Text>}
        />
      )}
      empty={
        years !== null &&
        (preview.data ? <Text color="muted">{t.nobody}</Text> : <Pending query={preview} />)
      }
      footer={
        <>
          <FormProblem form={form} />
          <Button
            label={t.save}
            disabled={years !== null && !preview.data}
            busy={form.saving}
            onPress={submit}
          />
        </>
      }
    />
  );
}
