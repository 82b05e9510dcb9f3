import { View } from 'react-native';
import { useStoredFile } from '@/api/files';
import { Icon } from '@/components/ui/icon';
import { cn } from '@/lib/cn';
import { Picture } from './picture';

/** A picture from the server, fetched with the user's token and saved for offline use. Give it a size. */
export function StoredImage({ path, label, className }: { path: string; label: string; className?: string }) {
  const { data, error } = useStoredFile(path);
  return (
    <View
      className={cn(
        'items-center justify-center overflow-hidden rounded-xl border border-line bg-fill',
        className,
      )}
    >
      {data ? (
        <Picture file={data.file} label={label} />
      ) : (
        <Icon name={error ? 'wifi-off' : 'image'} color="soft" />
      )}
    </View>
  );
}
