import { useState, type ReactNode } from 'react';
import { failedWith } from '#client';
import { useFormat } from '#i18n';
import { useBackButton, useClient } from '#runtime';
import { AddressStep } from './address-step';
import { CodeStep } from './code-step';
import { NameStep } from './name-step';

export default function SignInScreen(): ReactNode {
  const { api, session } = useClient();
  const { language } = useFormat();
  const [step, setStep] = useState<'address' | 'code' | 'name'>('address');
  const [email, setEmail] = useState('');
  const [provenCode, setProvenCode] = useState('');

  async function requestCode(address: string): Promise<void> {
    await api.call('requestCode', { body: { email: address, language } });
    setEmail(address);
    setStep('code');
  }

  async function verify(code: string, displayName?: string): Promise<void> {
    try {
      const { token, userId } = await api.call('verifyCode', {
        body: { email, code, displayName, language },
      });
      await session.replace({ kind: 'user', token, userId });
    } catch (error) {
      if (!failedWith(error, 'no_account')) throw error;
      setProvenCode(code);
      setStep('name');
    }
  }

  const startOver = (): void => setStep('address');
  useBackButton(step !== 'address', startOver);
  if (step === 'address') return <AddressStep email={email} onSubmit={requestCode} />;
  if (step === 'code')
    return (
      <CodeStep
        email={email}
        onSubmit={verify}
        onResend={() => requestCode(email)}
        onStartOver={startOver}
      />
    );
  return (
    <NameStep email={email} onSubmit={(name) => verify(provenCode, name)} onStartOver={startOver} />
  );
}
