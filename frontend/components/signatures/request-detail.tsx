import type { SignatureRequestDetail } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ShareButton } from '@/components/files/share-button';
import { ActionBar, Body } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ACTION, Actions } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Heading, Text } from '@/components/ui/text';
import { useTextScale } from '@/hooks/use-text-scale';
import { useWords } from '@/hooks/use-words';
import { CheckCopyDialog } from './check-copy-dialog';
import { EvidenceCard } from './evidence-card';
import { PinnedDocument } from './pinned-document';
import { RequestNotice } from './request-notice';
import { RequestBadge, useRequestDate } from './request-status';
import { SenderActions } from './sender-actions';
import { SignForm } from './sign-form';
import { SignersCard } from './signers-card';
import { usePinnedFile } from './use-pinned-file';
import { useSigning } from './use-signing';

/** In a lower window, or with larger text, a pinned form would leave no room to read. */
const PINNED_FROM = 700;
/** What the title bar, the pinned form and the signers' row take. */
const AROUND_DOCUMENT = 444;

interface Props {
  request: SignatureRequestDetail;
  /** Beside the list, where the title bar is not the request's. */
  titled: boolean;
  refetch(): unknown;
}

export function RequestDetail({ request, titled, refetch }: Props) {
  const { t } = useTranslation('signatures');
  const words = useWords();
  const dateLine = useRequestDate();
  const { height } = useWindowDimensions();
  const [checking, setChecking] = useState(false);
  const file = usePinnedFile(request);
  const signing = useSigning(request, file, refetch);

  const form = signing.offered && <SignForm id={request.id} signing={signing} ready={file.ready} />;
  const pinned = height / useTextScale() >= PINNED_FROM;
  const people = (
    <>
      <SignersCard request={request} />
      {request.can_manage && <SenderActions request={request} />}
    </>
  );

  return (
    <>
      <Body>
        {titled && (
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
            <View className="shrink grow basis-48">
              <Heading>{request.title}</Heading>
              <Text variant="meta">{`${t('from', { name: words.person(request.sender_name) })} · ${dateLine(request)}`}</Text>
            </View>
            <RequestBadge request={request} />
          </View>
        )}
        <RequestNotice request={request} />
        {file.differs && (
          <Notice
            tone="bad"
            text={t('otherFileText')}
            action={
              !signing.changed && (
                <Button small variant="outline" label={t('reload')} onPress={signing.reload} />
              )
            }
          />
        )}
        {!form && people}
        {request.file_path && (
          <PinnedDocument
            file={file}
            title={request.title}
            height={Math.max(400, height - AROUND_DOCUMENT)}
          />
        )}
        {form && !pinned && <Card>{form}</Card>}
        {form && people}
        <EvidenceCard request={request} />
        <Actions>
          <Button
            variant="outline"
            icon="shield"
            label={t('check.title')}
            onPress={() => setChecking(true)}
            className={ACTION}
          />
          {file.source.data && !file.differs && (
            <ShareButton
              variant="outline"
              file={file.source.data.file}
              label={t('original')}
              className={ACTION}
            />
          )}
        </Actions>
      </Body>
      {form && pinned && <ActionBar>{form}</ActionBar>}
      {request.has_receipt && (
        <ActionBar>
          <ShareButton
            variant="primary"
            path={`/signatures/${request.id}/receipt.pdf?locale=${words.locale}`}
            label={t('receipt')}
          />
        </ActionBar>
      )}
      {checking && <CheckCopyDialog request={request} onClose={() => setChecking(false)} />}
    </>
  );
}
