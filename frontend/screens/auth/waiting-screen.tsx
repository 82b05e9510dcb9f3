import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/auth';
import { Button } from '@/components/ui/button';
import { NotLoaded, Spinner, type Loadable } from '@/components/ui/loaded';
import { Porch } from '@/components/ui/porch';

/** Signed in, but with nothing saved yet of who that is. */
export function WaitingScreen({ query }: { query: Loadable<unknown> }) {
  const { t } = useTranslation(['auth', 'common']);
  if (!query.error) return <Spinner />;
  return (
    <Porch title={t('welcome')}>
      <NotLoaded query={query} />
      <Button variant="ghost" label={t('common:signOut')} onPress={signOut} />
    </Porch>
  );
}
