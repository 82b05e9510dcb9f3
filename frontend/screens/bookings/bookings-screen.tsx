import { useTranslation } from 'react-i18next';
import { useMyBookings } from '@/api/bookings';
import { useResources } from '@/api/resources';
import { BookView } from '@/components/bookings/book-view';
import { MyBookings } from '@/components/bookings/my-bookings';
import { Body } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useProperty } from '@/lib/property';
import { useIsWide } from '@/lib/theme';
import { useParams } from '@/navigation/section';
import { useGo } from '@/navigation/use-go';

export function BookingsScreen() {
  const { t } = useTranslation(['bookings', 'common']);
  const { can, units } = useProperty();
  const go = useGo();
  const wide = useIsWide();
  const { view, resource } = useParams<'Bookings'>();
  const resources = useResources();
  const { data: mine, first } = useMyBookings();
  const count = `${mine?.length}${first?.next_cursor ? '+' : ''}`;

  // Staff without a unit hold no bookings.
  const segments = (units.length > 0 || view) && (
    <Segments
      label={t('common:sections.bookings')}
      options={[
        { value: undefined, label: t('book') },
        { value: 'mine' as const, label: mine?.length ? `${t('mine')} (${count})` : t('mine') },
      ]}
      value={view}
      onChange={(next) => go.to('Bookings', { ...(next && { view: next }), ...(resource && { resource }) })}
    />
  );

  return (
    <Screen
      title={t('common:sections.bookings')}
      actions={
        <>
          {can('oversee_bookings') && (
            <Button
              small
              variant="outline"
              icon="sliders"
              label={t('manage')}
              onPress={() => go.to('Resources')}
            />
          )}
          {wide && segments}
        </>
      }
    >
      {view ? (
        <MyBookings header={!wide && segments} />
      ) : (
        <Body full={wide} className="w-full max-w-[1200px] self-center">
          {!wide && segments}
          <Loaded query={resources}>{({ items }) => <BookView resources={items} own={mine} />}</Loaded>
        </Body>
      )}
    </Screen>
  );
}
