import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/auth';
import { Body } from '@/components/ui/body';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useMenu } from '@/navigation/menu';
import { TABS } from '@/navigation/section';
import { useGo } from '@/navigation/use-go';

export function MoreScreen() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Screen title={t('sections.more')}>
      <Body>
        {useMenu()
          .filter(({ name }) => !TABS.includes(name))
          .map((entry) => (
            <Row key={entry.name} icon={entry.icon} title={entry.label} onPress={() => go.to(entry.top)} />
          ))}
        <Row icon="log-out" title={t('signOut')} onPress={signOut} />
      </Body>
    </Screen>
  );
}
