import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealth } from '@/api/auth';
import { CodeForm } from '@/components/auth/code-form';
import { DemoSignIn } from '@/components/auth/demo-sign-in';
import { EmailForm } from '@/components/auth/email-form';
import { LanguagePills } from '@/components/auth/language-pills';
import { Porch } from '@/components/ui/porch';
import { useSession } from '@/store/session';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const demo = useHealth().data?.demo;
  const [address, setAddress] = useState({ email: '', sent: false });

  if (address.sent) {
    return (
      <Porch title={t('codeTitle')} text={t('codeSent', { email: address.email })}>
        <CodeForm email={address.email} onBack={() => setAddress({ ...address, sent: false })} />
      </Porch>
    );
  }
  return (
    <Porch title={t('welcome')} text={t('intro')}>
      {demo ? (
        <DemoSignIn />
      ) : (
        <EmailForm email={address.email} onSent={(email) => setAddress({ email, sent: true })} />
      )}
      <LanguagePills className="justify-center" onChange={(locale) => useSession.setState({ locale })} />
    </Porch>
  );
}
