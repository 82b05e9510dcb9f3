import { MAX_FILE_BYTES } from '@resident/contract/limits';
import type { SignatureRequest } from '@resident/contract/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findRequestsFor } from '@/api/signatures';
import { Button } from '@/components/ui/button';
import { ACTION, Actions, Dialog } from '@/components/ui/dialog';
import { FailureNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { hashFile } from '@/lib/files/hash-file';
import { pickFiles } from '@/lib/files/pick-files';
import type { LocalFile } from '@/lib/files/types';
import { useProperty } from '@/lib/property';
import { RequestRow } from './request-row';

const VERDICT_TONES = { signed: 'good', sent: 'waiting', differs: 'bad', unknown: 'bad' } as const;

interface Props {
  /** The request to compare with. Without one, the server is asked for any that has the file. */
  request?: SignatureRequest;
  onOpen?(id: string): void;
  onClose(): void;
}

export function CheckCopyDialog({ request, onOpen, onClose }: Props) {
  const { t } = useTranslation(['signatures', 'common']);
  const { path } = useProperty();
  const [done, setDone] = useState(0);

  const check = useMutation({
    async mutationFn(file: LocalFile) {
      setDone(0);
      // No larger file can have been sent, and reading one could exhaust a phone's memory.
      if (file.size > MAX_FILE_BYTES) return null;
      const sha256 = await hashFile(file, setDone);
      const found = request
        ? [request].filter((one) => one.sha256 === sha256)
        : await findRequestsFor(path, sha256);
      return found.find(({ status }) => status === 'completed') ?? found[0] ?? null;
    },
  });

  async function choose(): Promise<void> {
    const [file] = await pickFiles(['application/pdf']);
    if (file) check.mutate(file);
  }

  const match = check.data;
  const verdict = match
    ? match.status === 'completed'
      ? 'signed'
      : 'sent'
    : request
      ? 'differs'
      : 'unknown';
  return (
    <Dialog
      icon="shield"
      title={t('check.title')}
      text={check.isSuccess ? undefined : t('check.text')}
      onClose={onClose}
    >
      <View aria-live="polite" className="gap-3">
        {check.isPending && (
          <Text variant="meta" className="text-center">{`${t('checking')} ${Math.round(done * 100)} %`}</Text>
        )}
        {check.isSuccess && (
          <Notice
            tone={VERDICT_TONES[verdict]}
            text={t(`check.${verdict}`, { file: check.variables.name })}
          />
        )}
        {match === null && <Text variant="meta">{t('check.why')}</Text>}
        {match && onOpen && (
          <RequestRow
            request={match}
            onPress={() => {
              onClose();
              onOpen(match.id);
            }}
          />
        )}
        <FailureNotice error={check.error} />
      </View>
      <Actions>
        <Button variant="outline" label={t('common:close')} onPress={onClose} className={ACTION} />
        <Button
          label={t(check.isSuccess ? 'check.another' : 'check.choose')}
          busy={check.isPending}
          onPress={choose}
          className={ACTION}
        />
      </Actions>
    </Dialog>
  );
}
