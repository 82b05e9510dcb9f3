import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/auth';
import { useKnownMe } from '@/api/me';
import { PlaceRow } from '@/components/properties/place-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FailureNotice } from '@/components/ui/notice';
import { Porch } from '@/components/ui/porch';
import { Text } from '@/components/ui/text';
import { placesOf } from '@/lib/property';
import type { RootScreens } from '@/navigation/linking';

export function PickerScreen({ navigation }: NativeStackScreenProps<RootScreens, 'Properties'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { data: me, error, isFetching, refetch } = useKnownMe();
  if (!me) return null;
  const places = placesOf(me);
  const open = (propertyId: string) =>
    navigation.reset({ routes: [{ name: 'Property', params: { propertyId } }] });

  return (
    <Porch
      title={t(places.length > 0 ? 'pickProperty' : 'welcome')}
      text={t('signedInAs', { email: me.user.email })}
    >
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} onPress={() => open(place.id)} />
      ))}
      {places.length === 0 && (
        <Card className="gap-4 p-5">
          <Text className="text-center">{t('notLinked')}</Text>
          <FailureNotice error={error} />
          <Button icon="refresh-cw" label={t('checkAgain')} busy={isFetching} onPress={refetch} />
        </Card>
      )}
      <Button variant="ghost" label={t('common:signOut')} onPress={signOut} />
    </Porch>
  );
}
