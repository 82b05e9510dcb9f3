import { capitalise } from '@resident/contract/format';
import type { Signature, SignatureRequestDetail } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useWords } from '@/hooks/use-words';
import { useProperty } from '@/lib/property';
import { FoldingCard } from './folding-card';
import { STATUS_LOOK } from './request-status';

const MOST_NAMED = 3;
const MOST_UNFOLDED = 8;

const ANSWER_LOOK = {
  signed: STATUS_LOOK.completed,
  declined: STATUS_LOOK.declined,
  pending: STATUS_LOOK.open,
  unanswered: { tone: 'neutral', icon: 'minus' },
} as const;

function Signer({ request, signature }: { request: SignatureRequestDetail; signature: Signature }) {
  const { t } = useTranslation('signatures');
  const words = useWords();
  const { signer_id, status, typed_name } = signature;
  const isMe = signer_id === useProperty().user.id;
  const name = words.person(signature.name);
  const answeredAt = signature.signed_at ?? signature.declined_at;
  const opened = request.events.find(({ kind, actor_id }) => kind === 'opened' && actor_id === signer_id);
  const answer = status === 'pending' && request.status !== 'open' ? 'unanswered' : status;

  const lines = answeredAt
    ? [
        capitalise(words.when(answeredAt)),
        typed_name && typed_name !== name && t('typedAs', { name: typed_name }),
      ]
    : [!isMe && (opened ? t('openedAt', { when: words.when(opened.created_at) }) : t('notOpened'))];
  return (
    <Row
      plain
      title={isMe ? words.you(name) : name}
      detail={lines.filter(Boolean).join('\n')}
      trailing={<Badge {...ANSWER_LOOK[answer]} label={t(`signer.${answer}`)} />}
    />
  );
}

export function SignersCard({ request }: { request: SignatureRequestDetail }) {
  const { t } = useTranslation('signatures');
  const words = useWords();
  const { user } = useProperty();
  const { signatures, signed_count: signed, signer_count: all } = request;

  /** `you, Ole Vik and 4 others` */
  function missing(): string {
    const names = signatures
      .filter(({ status, signer_id }) => status === 'pending' && signer_id !== user.id)
      .map(({ name }) => words.person(name));
    if (request.my_status === 'pending') names.unshift(t('youInList'));
    if (names.length > MOST_NAMED)
      names.splice(MOST_NAMED - 1, Infinity, t('others', { count: names.length - MOST_NAMED + 1 }));
    return words.together(names);
  }

  return (
    <FoldingCard
      icon="users"
      title={t('signedCount', { signed, all })}
      detail={
        request.status === 'open'
          ? t('waitingFor', { names: missing() })
          : t('from', { name: words.person(request.sender_name) })
      }
      startsOpen={!request.can_sign && all <= MOST_UNFOLDED}
    >
      {signatures.map((signature) => (
        <Signer key={signature.signer_id} request={request} signature={signature} />
      ))}
    </FoldingCard>
  );
}
