import { useTranslation } from 'react-i18next';
import { useShare } from '@/api/files';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/dialog';
import { messageOf } from '@/lib/failure';
import { deviceFiles } from '@/lib/files/device-files';
import type { LocalFile } from '@/lib/files/types';
import { useLocale } from '@/lib/i18n';

interface Props extends Partial<ButtonProps> {
  /** A file at hand, which works offline. */
  file?: LocalFile;
  /** Or an API path that answers with a file. */
  path?: string;
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export function ShareButton({ file, path, disabled, ...button }: Props) {
  const { t } = useTranslation(['files', 'common']);
  const locale = useLocale();
  const share = useShare();
  const what = file ?? path;
  const start = () => what && share.mutate(what);
  const action = deviceFiles.sharesByDownload ? 'download' : 'share';
  return (
    <>
      <Button
        variant="outline"
        icon={action}
        label={t(action)}
        writes={!file}
        disabled={disabled || !what}
        busy={share.isPending}
        onPress={start}
        {...button}
      />
      {share.error && (
        <ConfirmDialog
          local
          icon="alert-circle"
          tone="bad"
          title={t('notFetched')}
          text={messageOf(share.error, locale)}
          confirmLabel={t('common:retry')}
          cancelLabel={t('common:close')}
          onConfirm={start}
          onClose={share.reset}
        />
      )}
    </>
  );
}
