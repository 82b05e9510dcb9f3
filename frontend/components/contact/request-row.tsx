import type { ContactRequest } from '@resident/contract/schemas';
import { dateOf } from '@resident/contract/time';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useWords } from '@/hooks/use-words';
import { useProperty } from '@/lib/property';

const CATEGORY_ICONS = { repair: 'tool', question: 'help-circle', complaint: 'alert-circle' } as const;

const STATUS_LOOKS = {
  open: { tone: 'waiting', icon: 'clock' },
  answered: { tone: 'good', icon: 'corner-up-left' },
  closed: { tone: 'neutral', icon: 'check' },
} as const;

interface Props {
  request: ContactRequest;
  selected?: boolean;
  onPress?(): void;
}

export function RequestRow({ request, ...row }: Props) {
  const { t } = useTranslation('contact');
  const { user } = useProperty();
  const { person, day } = useWords();
  const { from_id, from_name, from_units, to_role, category, status } = request;
  const otherSide = from_id === user.id ? t(`to.${to_role}`) : [person(from_name), ...from_units].join(' · ');
  return (
    <Row
      icon={CATEGORY_ICONS[category]}
      title={request.subject}
      detail={`${otherSide}\n${t(`categories.${category}`)} · ${day(dateOf(request.updated_at))}`}
      note={<Badge label={t(`statuses.${status}`)} {...STATUS_LOOKS[status]} />}
      {...row}
    />
  );
}
