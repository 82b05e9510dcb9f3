import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FailureNotice, Notice } from '@/components/ui/notice';
import type { Accept, AttachSource, useAttach } from '@/hooks/use-attach';
import { photoPickers } from '@/lib/files/photo-pickers';
import { Progress } from './progress';

const ICONS = { files: 'paperclip', camera: 'camera', library: 'image' } as const;

function sourcesFor(accept: Accept): AttachSource[] {
  const { photoSources } = photoPickers;
  if (accept === 'pdf' || photoSources.length === 0) return ['files'];
  return accept === 'image' ? photoSources : ['files', ...photoSources];
}

interface Props {
  attach: ReturnType<typeof useAttach>;
  accept: Accept;
  full: boolean;
}

/** The buttons that choose a file, the upload under way, and what went wrong. */
export function AttachControls({ attach, accept, full }: Props) {
  const { t } = useTranslation('files');
  const { sending, denied } = attach;
  if (sending) {
    return (
      <View className="flex-row items-center gap-2 rounded-xl border border-line bg-card py-2 pl-3.5 pr-1">
        <Progress label={t('uploading', sending)} done={sending.progress} className="flex-1" />
        <Button iconOnly variant="ghost" icon="x" label={t('stopUpload')} onPress={attach.cancel} />
      </View>
    );
  }
  const chooser = accept === 'image' ? 'addPhoto' : 'chooseFile';
  return (
    <>
      {!full && (
        <View className="flex-row flex-wrap gap-2">
          {sourcesFor(accept).map((source) => (
            <Button
              key={source}
              writes
              variant="outline"
              icon={source === 'files' && accept === 'image' ? 'image' : ICONS[source]}
              label={t(source === 'files' ? chooser : source)}
              onPress={() => attach.choose(source)}
            />
          ))}
        </View>
      )}
      {denied && (
        <Notice
          tone="waiting"
          text={t(`denied.${denied}`)}
          action={
            <Button
              small
              variant="outline"
              label={t('openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          }
        />
      )}
      {attach.leftOut && full && <Notice tone="waiting" text={t('leftOut')} />}
      <FailureNotice error={attach.error} onRetry={attach.retry} />
    </>
  );
}
