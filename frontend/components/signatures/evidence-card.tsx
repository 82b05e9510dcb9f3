import type { SignatureEvent, SignatureRequestDetail } from '@resident/contract/schemas';
import { groupHash } from '@resident/contract/signing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES, type Tone } from '@/components/ui/tone';
import { useWords } from '@/hooks/use-words';
import { cn } from '@/lib/cn';
import { FoldingCard } from './folding-card';
import { STATUS_LOOK } from './request-status';

const EVENT_LOOK: Record<SignatureEvent['kind'], { tone: Tone; icon: IconName }> = {
  ...STATUS_LOOK,
  sent: { tone: 'info', icon: 'send' },
  opened: { tone: 'neutral', icon: 'eye' },
  reminded: { tone: 'waiting', icon: 'bell' },
  signed: { tone: 'good', icon: 'edit-3' },
  superseded: STATUS_LOOK.withdrawn,
  signer_left: STATUS_LOOK.withdrawn,
  document_deleted: { tone: 'neutral', icon: 'trash-2' },
};

function Step({ request, event }: { request: SignatureRequestDetail; event: SignatureEvent }) {
  const { t } = useTranslation('signatures');
  const words = useWords();
  const { tone, icon } = EVENT_LOOK[event.kind];
  const answer = request.signatures.find(
    ({ signer_id, status }) => signer_id === event.actor_id && status === event.kind,
  );
  const trace = [answer?.email, answer?.ip, answer?.device].filter(Boolean).join(' · ');
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className={cn('h-7 w-7 items-center justify-center rounded-full border', TONES[tone].surface)}>
          <Icon name={icon} color={TONES[tone].color} size={14} />
        </View>
        {event !== request.events.at(-1) && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className="flex-1 pb-3 pt-0.5">
        <Text variant="label">{t(`events.${event.kind}`, { name: words.person(event.actor_name) })}</Text>
        <Text variant="meta">{words.moment(event.created_at)}</Text>
        {trace ? <Text variant="small">{trace}</Text> : null}
      </View>
    </View>
  );
}

export function EvidenceCard({ request }: { request: SignatureRequestDetail }) {
  const { t } = useTranslation('signatures');
  return (
    <FoldingCard icon="list" title={t('history')} detail={t('historyHint')}>
      <View role="list">
        {request.events.map((event) => (
          <Step key={event.id} request={request} event={event} />
        ))}
      </View>
      <View className="gap-1 rounded-xl bg-fill p-3">
        <Text variant="label">{t('fingerprint')}</Text>
        <Text selectable variant="meta" className="tabular-nums">
          {groupHash(request.sha256)}
        </Text>
      </View>
      <Text variant="meta">{t('simple')}</Text>
    </FoldingCard>
  );
}
