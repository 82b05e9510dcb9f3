import type { Home } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { Heading } from '@/components/ui/text';
import { useGo } from '@/navigation/use-go';

const STEPS = {
  units: { icon: 'grid', screen: 'AddUnits' },
  members: { icon: 'user-plus', screen: 'Invite' },
  resources: { icon: 'clock', screen: 'NewResource' },
} as const;

/** What the administrator of a new property has yet to do, the next step marked. */
export function SetupSteps({ home }: { home: Home }) {
  const { t } = useTranslation('home');
  const go = useGo();
  if (home.setup_steps.length === 0) return null;
  return (
    <>
      <Heading>{t('getStarted')}</Heading>
      {home.setup_steps.map((step, index) => (
        <Row
          key={step}
          selected={index === 0}
          icon={STEPS[step].icon}
          title={t(`steps.${step}`)}
          detail={t(`stepDetails.${step}`)}
          onPress={() => go.to(STEPS[step].screen)}
        />
      ))}
    </>
  );
}
