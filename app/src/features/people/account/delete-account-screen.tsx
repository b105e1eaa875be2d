import { useState, type ReactNode } from 'react';
import { failedWith } from '#client';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { useAction, useClient, useGo, useMe, useSignal } from '#runtime';
import {
  Button,
  Card,
  Heading,
  ListCard,
  Notice,
  Row,
  Screen,
  Text,
  useConfirm,
  useToast,
} from '#ui';
import { signInFeature } from '../../identity/sign-in';
import { DownloadRow } from './download-row';
import { strings } from './strings';
import { useUnsentCount } from './use-unsent-count';

export default function DeleteAccountScreen(): ReactNode {
  return useSignal(useClient().session) ? <Deletion /> : <BeforeSignIn />;
}

function Consequences(): ReactNode {
  const t = useStrings(strings);
  return (
    <Card gap={4}>
      <Heading>{t.erased}</Heading>
      <Text>{t.erasedBody}</Text>
      <Heading style={{ marginTop: 12 }}>{t.kept}</Heading>
      <Text>{t.keptBody}</Text>
    </Card>
  );
}

/** Signing in happens at this screen's own address, so that it leads straight back here. */
function BeforeSignIn(): ReactNode {
  const t = useStrings(strings);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const SignIn = signInFeature.screens.SignIn?.component;
  if (isSigningIn && SignIn) return <SignIn />;
  return (
    <Screen
      title={t.deleteAccount}
      width="narrow"
      footer={<Button label={t.signInToDelete} onPress={() => setIsSigningIn(true)} />}
    >
      <Consequences />
    </Screen>
  );
}

function Deletion(): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const { api, queue, session } = useClient();
  const { id, email } = useMe();
  const go = useGo();
  const confirm = useConfirm();
  const toast = useToast();
  const unsent = useUnsentCount();
  const [failure, setFailure] = useState<unknown>();

  const deletion = useAction(async () => {
    const question = { title: t.deleteAccountTitle, body: t.deleteAccountBody(email) };
    if (!(await confirm({ ...question, action: t.deleteForGood, destructive: true }))) return;
    await api.call('deleteAccount');
    // Whoever signs in next must not land on this screen.
    go.back();
    toast(t.accountDeleted);
    await queue.erase(id);
    await session.replace(null);
  }, setFailure);

  return (
    <Screen
      title={t.deleteAccount}
      eyebrow={email}
      width="narrow"
      footer={
        <Button label={t.deleteAccount} look="danger" busy={deletion.busy} onPress={deletion.run} />
      }
    >
      {failure !== undefined && <Notice tone="error" title={describeFailure(language, failure)} />}
      {failedWith(failure, 'sole_manager') && (
        <Row wrap gap={8}>
          <Button label={t.openTeam} look="soft" compact onPress={() => go.to('Team')} />
          <Button
            label={t.deleteCompany}
            look="soft"
            compact
            onPress={() => go.to('DeleteCompany')}
          />
        </Row>
      )}
      {unsent > 0 && <Notice title={t.unsent(unsent)} body={t.unsentAreLost} />}
      <Consequences />
      <ListCard>
        <DownloadRow />
      </ListCard>
    </Screen>
  );
}
