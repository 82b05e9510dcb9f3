import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealth } from '@/api/auth';
import { CodeForm } from '@/components/auth/code-form';
import { DemoSignIn } from '@/components/auth/demo-sign-in';
import { EmailForm } from '@/components/auth/email-form';
import { LanguagePills } from '@/components/auth/language-pills';
import { ServerForm } from '@/components/auth/server-form';
import { Button } from '@/components/ui/button';
import { Porch } from '@/components/ui/porch';
import { useBackButton } from '@/hooks/use-back-button';
import { device } from '@/lib/platform/device';
import { serverAddress, useSession } from '@/store/session';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const server = useSession(serverAddress);
  const demo = useHealth(server).data?.demo;
  const [step, setStep] = useState<'server' | 'email' | 'code'>(server ? 'email' : 'server');
  const [email, setEmail] = useState('');
  useBackButton(step === 'code', () => setStep('email'));

  function askForCode(sentTo: string): void {
    setEmail(sentTo);
    setStep('code');
  }

  if (step === 'code') {
    return (
      <Porch title={t('codeTitle')} text={t('codeSent', { email })}>
        <CodeForm email={email} onBack={() => setStep('email')} />
      </Porch>
    );
  }
  return (
    <Porch title={t('welcome')} text={t('intro')}>
      {step === 'server' && <ServerForm address={server} onDone={() => setStep('email')} />}
      {step === 'email' && (demo ? <DemoSignIn /> : <EmailForm email={email} onSent={askForCode} />)}
      <LanguagePills className="justify-center" onChange={(locale) => useSession.setState({ locale })} />
      {step === 'email' && !device.fixedServer && (
        <Button
          small
          variant="ghost"
          label={t('otherServer', { server })}
          onPress={() => setStep('server')}
        />
      )}
    </Porch>
  );
}
