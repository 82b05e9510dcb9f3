import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { FileSource } from '@/api/files';
import { Button } from '@/components/ui/button';
import { NotLoaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import type { LocalFile } from '@/lib/files/types';
import { Progress } from '../progress';
import { ZOOM_STEPS } from './pages-props';
import { preparePdfPages } from './pdf-pages';
import { Sheet } from './sheet';

export interface ViewerProps {
  /** From `useStoredFile`. */
  source: FileSource;
  /** Names the file for screen readers. */
  label: string;
  /** The file's first page is on the screen. */
  onRendered?(file: LocalFile): void;
  /** Shown beside the page count. */
  status?: ReactNode;
  /** Must give it a height. */
  className?: string;
}

function Waiting({ source }: { source: FileSource }) {
  const { t } = useTranslation('files');
  useEffect(() => preparePdfPages(), []);
  return (
    <ScrollView contentContainerClassName="grow justify-center p-4">
      {source.error ? (
        <NotLoaded query={source} />
      ) : (
        <Progress label={t('downloading')} done={source.progress} className="w-48 self-center" />
      )}
    </ScrollView>
  );
}

interface Showing {
  file?: LocalFile;
  /** Counts the files shown, so that each gets a sheet of its own. */
  turn: number;
  step: number;
  place?: { page: number; count: number };
}

/** The frame with its page count and zoom. `extra` is one more button. */
export function Viewer({
  source,
  label,
  onRendered,
  status,
  extra,
  className,
}: ViewerProps & { extra?: ReactNode }) {
  const { t } = useTranslation('files');
  const file = source.data?.file;
  const [view, setView] = useState<Showing>({ file, turn: 0, step: 0 });
  if (view.file !== file) setView({ file, turn: view.turn + 1, step: 0 });
  const zoomButton = (name: 'zoomIn' | 'zoomOut', step: number) => (
    <Button
      iconOnly
      variant="ghost"
      icon={name === 'zoomIn' ? 'zoom-in' : 'zoom-out'}
      label={t(name)}
      disabled={!file || !ZOOM_STEPS[step]}
      onPress={() => setView({ ...view, step })}
    />
  );

  return (
    <View className={cn('min-h-64 gap-1', className)}>
      {source.data?.outdated && <Notice tone="waiting" text={t('outdated')} className="mb-2" />}
      <View className="flex-1 overflow-hidden rounded-2xl bg-line">
        {file ? (
          <Sheet
            key={view.turn}
            file={file}
            label={label}
            zoom={ZOOM_STEPS[view.step] ?? 1}
            onPage={(page, count) => setView((earlier) => ({ ...earlier, place: { page, count } }))}
            onRendered={() => onRendered?.(file)}
          />
        ) : (
          <Waiting source={source} />
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-24 flex-row flex-wrap items-center gap-x-3">
          {view.place && <Text variant="meta">{t('page', view.place)}</Text>}
          {status}
        </View>
        <View className="ml-auto flex-row">
          {zoomButton('zoomOut', view.step - 1)}
          {zoomButton('zoomIn', view.step + 1)}
          {extra}
        </View>
      </View>
    </View>
  );
}
