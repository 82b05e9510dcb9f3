import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { Overlay } from '@/components/ui/overlay';
import { Heading } from '@/components/ui/text';
import { ShareButton } from './share-button';
import { Viewer, type ViewerProps } from './viewer/viewer';

/** Open for as long as it is mounted. */
export function FullScreenViewer({
  source,
  label,
  onClose,
}: Pick<ViewerProps, 'source' | 'label'> & { onClose(): void }) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();

  return (
    <Overlay label={label} onClose={onClose}>
      <View
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-row items-center gap-2 p-3">
          <Heading numberOfLines={2} className="flex-1">
            {label}
          </Heading>
          <Button small variant="outline" icon="x" label={t('close')} onPress={onClose} />
        </View>
        <Viewer
          source={source}
          label={label}
          className="min-h-0 flex-1 px-3 pb-1"
          extra={<ShareButton iconOnly variant="ghost" file={source.data?.file} />}
        />
      </View>
    </Overlay>
  );
}

/** The one viewer for PDFs and pictures. */
export function FileViewer(props: ViewerProps) {
  const { t } = useTranslation('files');
  const [full, setFull] = useState(false);
  const { source, label } = props;
  return (
    <>
      <Viewer
        {...props}
        extra={
          <Button
            iconOnly
            variant="ghost"
            icon="maximize-2"
            label={t('fullScreen')}
            disabled={!source.data}
            onPress={() => setFull(true)}
          />
        }
      />
      {full && <FullScreenViewer source={source} label={label} onClose={() => setFull(false)} />}
    </>
  );
}
