import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStoredFile } from '@/api/files';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';
import { FullScreenViewer } from './file-viewer';
import { StoredImage } from './stored-image';

/** A record's photos, each of which opens in full. */
export function Photos({ paths, className }: { paths: readonly string[]; className?: string }) {
  const { t } = useTranslation('files');
  const [open, setOpen] = useState<string>();
  const source = useStoredFile(open);
  const labelOf = (path: string) => t('photo', { number: paths.indexOf(path) + 1, count: paths.length });
  if (paths.length === 0) return null;
  return (
    <View className={cn('flex-row flex-wrap gap-2', className)}>
      {paths.map((path) => (
        <Touchable
          key={path}
          aria-label={labelOf(path)}
          onPress={() => setOpen(path)}
          className={cn('max-w-full rounded-xl', paths.length === 1 ? 'w-72' : 'w-32')}
        >
          <StoredImage path={path} label={labelOf(path)} className="aspect-[4/3] w-full" />
        </Touchable>
      ))}
      {open && <FullScreenViewer source={source} label={labelOf(open)} onClose={() => setOpen(undefined)} />}
    </View>
  );
}
