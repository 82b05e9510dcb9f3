import { useTranslation } from 'react-i18next';
import { useHome } from '@/api/home';
import { NextBooking } from '@/components/bookings/next-booking';
import { NextEvent } from '@/components/events/next-event';
import { SetupSteps } from '@/components/home/setup-steps';
import { somethingWaits, WaitingTiles } from '@/components/home/waiting-tiles';
import { NewestPosts } from '@/components/posts/newest-posts';
import { Body } from '@/components/ui/body';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Heading } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { useProperty } from '@/lib/property';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const place = useProperty();
  return (
    <Screen title={place.name} subtitle={useWords().standing(place)}>
      <Body>
        <Loaded query={useHome(place)}>
          {(home) => (
            <>
              <SetupSteps home={home} />
              {somethingWaits(home) && <WaitingTiles home={home} />}
              <Heading>{t('comingUp')}</Heading>
              <NextBooking home={home} />
              <NextEvent home={home} />
              {!somethingWaits(home) && <WaitingTiles home={home} className="mt-2" />}
              <Heading className="mt-2">{t('noticeBoard')}</Heading>
              <NewestPosts home={home} />
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
