import { useState, type ReactNode } from 'react';
import { failedWith } from '#client';
import { useFormat } from '#i18n';
import { useBackButton, useClient } from '#runtime';
import { AddressStep } from './address-step';
import { CodeStep } from './code-step';
import { NameStep } from './name-step';
import { useMailedCode } from './use-mailed-code';

export default function SignInScreen(): ReactNode {
  const { api, session } = useClient();
  const { language } = useFormat();
  const { awaitedAt: email = '', mailing, request, giveUp } = useMailedCode();
  const [lastEmail, setLastEmail] = useState('');
  const [provenCode, setProvenCode] = useState('');
  const [needsInvite, setNeedsInvite] = useState(false);

  async function verify(code: string, displayName?: string, inviteCode?: string): Promise<void> {
    try {
      const { token, userId } = await api.call('verifyCode', {
        body: { email, code, displayName, inviteCode, language },
      });
      await session.replace({ kind: 'user', token, userId });
      // Should this fail, the welcome screen offers it again.
      if (inviteCode) await api.writer()('joinCompany', { body: { code: inviteCode } });
    } catch (error) {
      const isUninvited = failedWith(error, 'invite_needed');
      if (!isUninvited && !failedWith(error, 'no_account')) throw error;
      setNeedsInvite(isUninvited);
      setProvenCode(code);
    }
  }

  function startOver(): void {
    setLastEmail(email);
    setProvenCode('');
    giveUp();
  }

  useBackButton(email !== '', startOver);
  if (!email)
    return (
      <AddressStep
        email={lastEmail}
        onSubmit={async (typed) => {
          await request(typed);
        }}
      />
    );
  if (!provenCode)
    return (
      <CodeStep
        email={email}
        mailing={mailing}
        onSubmit={verify}
        onResend={() => request(email)}
        onStartOver={startOver}
      />
    );
  return (
    <NameStep
      email={email}
      needsInvite={needsInvite}
      onSubmit={(name, inviteCode) => verify(provenCode, name, inviteCode)}
      onStartOver={startOver}
    />
  );
}
