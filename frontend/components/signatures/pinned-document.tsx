import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FileViewer } from '@/components/files/file-viewer';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { PinnedFile } from './use-pinned-file';

function Integrity({ file }: { file: PinnedFile }) {
  const { t } = useTranslation(['signatures', 'common']);
  if (!file.source.data) return null;
  if (file.hashFailed)
    return <Button small variant="outline" label={t('reload')} onPress={file.source.refetch} />;
  if (!file.sha256)
    return <Text variant="meta">{`${t('checking')} ${Math.round(file.progress * 100)} %`}</Text>;
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={file.differs ? 'shield-off' : 'shield'} color={file.differs ? 'bad' : 'good'} size={15} />
      <Text variant="meta" className={file.differs ? 'shrink text-bad' : 'shrink text-good'}>
        {t(file.differs ? 'otherFile' : 'sameFile')}
      </Text>
    </View>
  );
}

export function PinnedDocument({ file, title, height }: { file: PinnedFile; title: string; height: number }) {
  return (
    <View style={{ height }}>
      <FileViewer
        source={file.source}
        label={title}
        className="flex-1"
        onRendered={file.onRendered}
        status={<Integrity file={file} />}
      />
    </View>
  );
}
