import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { device } from '@/lib/platform/device';
import { useUpdate } from '@/store/update';
import { Button } from './button';
import { Text } from './text';

export function UpdateBanner() {
  const { t } = useTranslation();
  if (!useUpdate((state) => state.ready)) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2 border-b border-tint-line bg-tint px-4">
      <Text variant="label" className="shrink">
        {t('newVersion')}
      </Text>
      <Button small variant="ghost" label={t('update')} onPress={device.restart} />
    </View>
  );
}
