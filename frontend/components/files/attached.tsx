import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStoredFile } from '@/api/files';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatSize } from '@/lib/files/file-size';
import { useLocale } from '@/lib/i18n';
import { FullScreenViewer } from './file-viewer';
import { StoredImage } from './stored-image';

/** A file in a form, which can be looked at before sending, or taken out. */
export function Attached({ path, onRemove }: { path: string; onRemove(): void }) {
  const { t } = useTranslation('files');
  const locale = useLocale();
  const [open, setOpen] = useState(false);
  const source = useStoredFile(path);
  const file = source.data?.file;
  const name = file?.name ?? t('attached');
  return (
    <View className="flex-row items-center gap-1 rounded-xl border border-line bg-card p-2 pr-1">
      <Touchable onPress={() => setOpen(true)} className="flex-1 flex-row items-center gap-3 rounded-xl">
        {file?.type.startsWith('image/') ? (
          <StoredImage path={path} label={t('attached')} className="h-14 w-14" />
        ) : (
          <IconTile icon="file-text" />
        )}
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          {file && <Text variant="meta">{formatSize(file.size, locale)}</Text>}
        </View>
      </Touchable>
      <Button iconOnly variant="ghost" icon="x" label={t('remove', { name })} onPress={onRemove} />
      {open && <FullScreenViewer source={source} label={name} onClose={() => setOpen(false)} />}
    </View>
  );
}
