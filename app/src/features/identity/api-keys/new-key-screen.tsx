import { API_KEY_ROLES, routes, type ApiKey } from '@attendance/contract';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { FormScreen, useAction, useDevice, useForm, useGo, useWrite } from '#runtime';
import { Button, Card, Choice, Notice, Screen, Text, TextField, useToast } from '#ui';
import { strings } from './strings';

/** It is held only in memory, since the device's storage would outlive the screen. */
interface MadeKey {
  name: string;
  token: string | null;
}

export default function NewApiKeyScreen(): ReactNode {
  const [made, setMade] = useState<MadeKey>();
  return made ? <ShownOnce {...made} /> : <KeyForm onMade={setMade} />;
}

function KeyForm({ onMade }: { onMade: (key: MadeKey) => void }): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const form = useForm({
    schema: routes.createApiKey.body,
    defaults: { name: '', role: 'accountant' as ApiKey['role'] },
    async save(body) {
      const { token } = await write('createApiKey', { body });
      onMade({ name: body.name, token });
    },
  });

  return (
    <FormScreen title={t.add} width="narrow" form={form} submitLabel={t.add}>
      <Card>
        <TextField label={t.name} hint={t.nameHint} autoFocus {...form.field('name')} />
        <Choice
          label={t.role}
          hint={t.roleHints[form.values.role]}
          options={API_KEY_ROLES.map((value) => ({ value, label: t.roles[value] }))}
          {...form.field('role')}
        />
      </Card>
      <Text variant="caption">{t.lifetime}</Text>
    </FormScreen>
  );
}

function ShownOnce({ name, token }: MadeKey): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const toast = useToast();
  const { files } = useDevice();
  const copy = useAction(async (text: string) => {
    if ((await files.shareText(text)) === 'copied') toast(t.copied);
  });

  return (
    <Screen
      title={name}
      width="narrow"
      footer={<Button label={t.done} onPress={() => go.back()} />}
    >
      <Notice
        tone="attention"
        title={token ? t.shownOnce : t.lost}
        body={token ? t.shownOnceBody : t.lostBody}
      />
      {token && (
        <Card>
          <Text variant="strong" selectable>
            {token}
          </Text>
          <Button label={t.copy} icon={Copy} look="soft" onPress={() => copy.run(token)} />
        </Card>
      )}
    </Screen>
  );
}
