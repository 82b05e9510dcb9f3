import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/auth';
import { DeleteAccountDialog } from '@/components/more/delete-account-dialog';
import { Group } from '@/components/more/group';
import { LanguageChoice } from '@/components/more/language-choice';
import { Badge } from '@/components/ui/badge';
import { Body } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useProperty } from '@/lib/property';
import { useMenu } from '@/navigation/menu';
import { TABS } from '@/navigation/section';
import { useGo } from '@/navigation/use-go';

export function MoreScreen() {
  const { t } = useTranslation(['more', 'common', 'admin']);
  const { can, user } = useProperty();
  const go = useGo();
  const entries = useMenu().filter(({ name }) => !TABS.includes(name));
  const [asking, setAsking] = useState<'sign-out' | 'delete'>();
  const close = () => setAsking(undefined);

  return (
    <Screen title={t('common:sections.more')}>
      <Body>
        <Group title={t('property')}>
          {entries.map(({ name, icon, label, top, waiting: count }) => (
            <Row
              plain
              key={name}
              icon={icon}
              title={label}
              trailing={
                count > 0 && <Badge tone="waiting" icon="clock" label={t('common:waiting', { count })} />
              }
              onPress={() => go.to(top)}
            />
          ))}
        </Group>
        {can('oversee_bookings') && (
          <Group title={t('administration')}>
            <Row plain icon="clock" title={t('admin:resources')} onPress={() => go.to('Resources')} />
            {can('manage_property') && (
              <>
                <Row plain icon="grid" title={t('admin:units')} onPress={() => go.to('Units')} />
                <Row plain icon="users" title={t('admin:members')} onPress={() => go.to('Members')} />
                <Row plain icon="settings" title={t('admin:settings')} onPress={() => go.to('Settings')} />
              </>
            )}
          </Group>
        )}
        <Group title={t('you')}>
          <Row
            plain
            icon="user"
            title={t('profile')}
            detail={user.display_name}
            onPress={() => go.to('Profile')}
          />
          <LanguageChoice />
          <Row plain icon="repeat" title={t('common:switchProperty')} onPress={go.toProperties} />
          <Row plain icon="log-out" title={t('common:signOut')} onPress={() => setAsking('sign-out')} />
        </Group>
        <Button
          small
          writes
          variant="danger"
          className="self-center"
          label={t('deleteAccount')}
          onPress={() => setAsking('delete')}
        />
      </Body>
      {asking === 'sign-out' && (
        <ConfirmDialog
          local
          icon="log-out"
          title={t('signOutTitle')}
          text={t('signOutText')}
          confirmLabel={t('common:signOut')}
          onConfirm={signOut}
          onClose={close}
        />
      )}
      {asking === 'delete' && <DeleteAccountDialog onClose={close} />}
    </Screen>
  );
}
