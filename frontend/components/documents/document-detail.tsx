import type { PropertyDocument } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDocumentFile } from '@/api/documents';
import { FileViewer } from '@/components/files/file-viewer';
import { ShareButton } from '@/components/files/share-button';
import { ActionBar, Body } from '@/components/ui/body';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Heading, Text } from '@/components/ui/text';
import { useProperty } from '@/lib/property';
import { DeleteDialog, ReplaceDialog, ShareAgainDialog } from './document-dialogs';
import { useDocumentWords } from './use-document-words';

const BUTTON = 'grow xl:grow-0';

interface Props {
  item: PropertyDocument;
  /** The title bar is the list's, so the title goes here. */
  titled: boolean;
  onSend(): void;
  onDeleted(): void;
}

export function DocumentDetail({ item, titled, onSend, onDeleted }: Props) {
  const { t } = useTranslation(['documents', 'common']);
  const words = useDocumentWords();
  const { can } = useProperty();
  const source = useDocumentFile(item);
  const [dialog, setDialog] = useState<'replace' | 'delete' | 'share'>();
  const shown = { item, onClose: () => setDialog(undefined) };
  const isSaved = source.data?.savedAt !== undefined && !source.data.outdated;
  return (
    <>
      <Body full className="-mb-3">
        {titled && (
          <View>
            <Heading>{item.title}</Heading>
            <Text variant="meta">{words.facts(item)}</Text>
          </View>
        )}
        {item.staff_only && (
          <Notice
            tone="waiting"
            icon="lock"
            text={t('sealed', { label: item.unit_label })}
            action={
              <Button
                small
                writes
                variant="outline"
                label={t('shareAgain')}
                onPress={() => setDialog('share')}
              />
            }
          />
        )}
        <FileViewer
          source={source}
          label={item.title}
          className="flex-1"
          status={isSaved && <Badge tone="good" icon="check" label={t(titled ? 'savedHere' : 'saved')} />}
        />
      </Body>
      <ActionBar full className="flex-row flex-wrap justify-end">
        {can('manage_documents') && (
          <>
            <Button
              writes
              variant="danger"
              icon="trash-2"
              label={t('common:delete')}
              className={BUTTON}
              onPress={() => setDialog('delete')}
            />
            <Button
              writes
              variant="outline"
              icon="refresh-cw"
              label={t('replace')}
              className={BUTTON}
              onPress={() => setDialog('replace')}
            />
          </>
        )}
        <ShareButton file={source.data?.file} className={BUTTON} />
        {can('send_for_signing') && item.file_type === 'application/pdf' && (
          <Button writes icon="edit-3" label={t('sendForSigning')} className={BUTTON} onPress={onSend} />
        )}
      </ActionBar>
      {dialog === 'replace' && <ReplaceDialog {...shown} />}
      {dialog === 'delete' && <DeleteDialog {...shown} onDeleted={onDeleted} />}
      {dialog === 'share' && <ShareAgainDialog {...shown} />}
    </>
  );
}
