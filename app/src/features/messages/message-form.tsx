import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { FormScreen, useClient, useForm } from '../../runtime';
import { Card, Text, TextField, useToast } from '../../ui';
import { strings } from './strings';

interface MessageFormProps {
  route: 'reportIssue' | 'publishAnnouncement';
  words: { title: string; body: string; note: string; send: string; sent: string };
  onSent: () => void;
}

export function MessageForm({ route, words, onSent }: MessageFormProps): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const toast = useToast();
  const schema = routes[route].body;

  const form = useForm({
    schema,
    defaults: { title: '', body: '' },
    async save(body) {
      await api.call(route, { body });
      toast(words.sent);
      onSent();
    },
  });
  const lengthOf = (name: 'title' | 'body'): string =>
    `${form.values[name].length} / ${schema.shape[name].maxLength}`;

  return (
    <FormScreen title={words.title} form={form} submitLabel={words.send}>
      <Card gap={16}>
        <TextField label={t.title} hint={lengthOf('title')} {...form.field('title')} />
        <TextField
          label={words.body}
          hint={lengthOf('body')}
          multiline
          style={{ minHeight: 168 }}
          {...form.field('body')}
        />
      </Card>
      <Text variant="caption">{words.note}</Text>
    </FormScreen>
  );
}
