import { Image, type ImageProps } from 'expo-image';
import { useFileUri } from '@/hooks/use-file-uri';
import type { LocalFile } from '@/lib/files/types';

type Props = { file: LocalFile; label: string } & Pick<ImageProps, 'contentFit' | 'onLoad' | 'onError'>;

/** Fills its parent. It leaves nothing in expo-image's disk cache, which signing out would not wipe. */
export function Picture({ file, label, ...image }: Props) {
  const uri = useFileUri(file);
  if (!uri) return null;
  return (
    <Image
      accessible
      source={{ uri }}
      accessibilityLabel={label}
      cachePolicy="memory"
      style={{ width: '100%', height: '100%' }}
      {...image}
    />
  );
}
