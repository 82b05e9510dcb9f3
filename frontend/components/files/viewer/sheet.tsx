import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { ShareButton } from '../share-button';
import type { PagesProps, ViewFailure } from './pages-props';
import { PdfPages } from './pdf-pages';
import { PicturePage } from './picture-page';

/** One file's pages, or why they cannot be shown. Mount it anew for each file. */
export function Sheet({ onRendered, ...pages }: Omit<PagesProps, 'frame' | 'onFailed'>) {
  const { t } = useTranslation(['files', 'common']);
  const [frame, setFrame] = useState<PagesProps['frame']>();
  const [failure, setFailure] = useState<ViewFailure>();
  const [drawn, setDrawn] = useState(false);
  const told = useRef(false);

  if (failure) {
    const action =
      failure === 'viewer' ? (
        <Button small variant="outline" label={t('common:retry')} onPress={() => setFailure(undefined)} />
      ) : (
        <ShareButton small file={pages.file} />
      );
    return (
      <ScrollView contentContainerClassName="grow justify-center p-4">
        <Notice
          tone={failure === 'password' ? 'waiting' : 'bad'}
          icon={failure === 'password' ? 'lock' : undefined}
          text={t(`failed.${failure}`)}
          action={action}
        />
      </ScrollView>
    );
  }

  function rendered(): void {
    if (told.current) return;
    told.current = true;
    setDrawn(true);
    onRendered();
  }

  const Pages = pages.file.type === 'application/pdf' ? PdfPages : PicturePage;
  return (
    <View
      className="flex-1"
      // A screen further down a stack measures nothing.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setFrame({ width: layout.width, height: layout.height })
      }
    >
      {frame && <Pages {...pages} frame={frame} onRendered={rendered} onFailed={setFailure} />}
      {!drawn && (
        <View className="absolute inset-0 justify-center" style={{ pointerEvents: 'none' }}>
          <Spinner />
        </View>
      )}
    </View>
  );
}
