import type { PossibleSigner, PropertyDocument, SignatureRequestDetail } from '@resident/contract/schemas';
import { DEFAULT_SIGNING_DAYS } from '@resident/contract/signing';
import { addDays, dateOf } from '@resident/contract/time';
import { readDate, typedDate } from '@resident/contract/typed-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendForSigning } from '@/api/signatures';
import { DateField } from '@/components/form/date-field';
import { SubmitBar } from '@/components/form/submit';
import { Body } from '@/components/ui/body';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { momentOf, useForm } from '@/hooks/use-form';
import { useNow } from '@/hooks/use-now';
import { SignersField } from './signers-field';

interface Props {
  document: PropertyDocument;
  people: PossibleSigner[];
  earlier?: SignatureRequestDetail;
  header: ReactNode;
  onSent(request: SignatureRequestDetail): void;
}

export function SendForm({ document, people, earlier, header, onSent }: Props) {
  const { t } = useTranslation('signatures');
  const today = dateOf(useNow());
  const form = useForm({
    initial: {
      signer_ids: earlier?.signatures.map(({ signer_id }) => signer_id) ?? [],
      last_day: typedDate(addDays(today, DEFAULT_SIGNING_DAYS)),
    },
    read: { last_day: readDate },
    toInput: ({ signer_ids, last_day }) => ({
      document_id: document.id,
      // Someone chosen earlier may since have left.
      signer_ids: signer_ids.filter((id) => people.some((person) => person.id === id)),
      expires_at: momentOf(last_day, '23:59')?.toISOString(),
      replaces_id: earlier?.id,
    }),
    schema: (schemas) => schemas.newSignatureRequest,
    shownAt: { expires_at: 'last_day' },
    write: useSendForSigning(),
    draft: `send-for-signing-${earlier?.id ?? document.id}`,
    onDone: onSent,
  });
  return (
    <>
      <Body>
        {header}
        {earlier?.status === 'open' && <Notice text={t('replacesOpen')} />}
        <SignersField form={form} people={people} unitLabel={document.unit_label} />
        <Card>
          <DateField form={form} name="last_day" label={t('lastDay')} min={today} />
        </Card>
      </Body>
      <SubmitBar form={form} icon="send" label={t('send')} />
    </>
  );
}
