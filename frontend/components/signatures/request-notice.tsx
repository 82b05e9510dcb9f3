import type { SignatureRequestDetail } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/hooks/use-words';
import { STATUS_LOOK } from './request-status';

/** Where a request stands, in a sentence, unless it simply waits. */
export function RequestNotice({ request }: { request: SignatureRequestDetail }) {
  const { t } = useTranslation('signatures');
  const words = useWords();
  const { status, replaced, can_manage, my_status, file_path } = request;
  const ending = request.events.at(-1);

  if (status !== 'open' && ending) {
    const reason = request.signatures.find((signature) => signature.reason)?.reason;
    const lines = [
      `${t(`events.${ending.kind}`, { name: words.person(ending.actor_name) })}.`,
      reason && t('reason', { reason }),
      replaced && t('replacedSince'),
    ];
    return <Notice tone={STATUS_LOOK[status].tone} text={lines.filter(Boolean).join('\n')} />;
  }
  if (replaced) {
    const name = words.person(request.sender_name);
    return (
      <Notice tone="waiting" text={t(can_manage ? 'replacedForSender' : 'replacedForSigner', { name })} />
    );
  }
  if (!file_path) return <Notice tone="neutral" icon="lock" text={t('noFile')} />;
  return my_status === 'signed' ? <Notice tone="good" text={t('youSigned')} /> : null;
}
