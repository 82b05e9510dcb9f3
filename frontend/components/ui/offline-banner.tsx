import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/store/connection';
import { Icon } from './icon';
import { Text } from './text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 border-b border-waiting-line bg-waiting-fill px-4 py-2"
    >
      <Icon name="wifi-off" color="waiting" size={16} />
      <Text variant="label" className="shrink text-waiting">
        {t('offline')}
      </Text>
    </View>
  );
}
