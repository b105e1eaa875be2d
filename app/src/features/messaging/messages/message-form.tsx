import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { FormScreen, useForm, useWrite } from '#runtime';
import { Card, Text, TextField, useToast } from '#ui';
import { strings } from './strings';

interface MessageFormProps {
  route: 'reportIssue' | 'publishAnnouncement';
  labels: { title: string; body: string; note: string; send: string; sent: string };
  onSent: () => void;
  /** For an announcement, whom it goes to. */
  audience?: { teamId: string | undefined; field: ReactNode };
}

export function MessageForm({ route, labels, audience, onSent }: MessageFormProps): ReactNode {
  const t = useStrings(strings);
  const { decimal } = useFormat();
  const write = useWrite();
  const toast = useToast();
  const schema = routes[route].body;

  const form = useForm({
    schema,
    defaults: { title: '', body: '' },
    draft: route,
    async save(body) {
      await write(route, { body: { ...body, teamId: audience?.teamId } });
      toast(labels.sent);
      onSent();
    },
  });
  const lengthOf = (name: 'title' | 'body'): string =>
    `${decimal(form.values[name].length)} / ${decimal(schema.shape[name].maxLength ?? 0)}`;

  return (
    <FormScreen title={labels.title} form={form} submitLabel={labels.send}>
      <Card gap={16}>
        {audience?.field}
        <TextField label={t.title} hint={lengthOf('title')} {...form.field('title')} />
        <TextField
          label={labels.body}
          hint={lengthOf('body')}
          multiline
          style={{ minHeight: 168 }}
          {...form.field('body')}
        />
      </Card>
      <Text variant="caption">{audience?.teamId ? t.teamNote : labels.note}</Text>
    </FormScreen>
  );
}
