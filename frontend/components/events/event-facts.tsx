import type { EventDetail, EventSummary } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Heading, Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { EventTag, tagOf } from './event-tag';
import { useEventWords } from './use-event-words';

function Fact({ icon, text, detail }: { icon: IconName; text: string; detail?: string }) {
  return (
    <View className="flex-row gap-3">
      <View className="pt-0.5">
        <Icon name={icon} color="accent" />
      </View>
      <View className="flex-1">
        <Text>{text}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </View>
    </View>
  );
}

/** Also shows a row of the list, which stands in until the whole event is there. */
export function EventFacts({ event }: { event: EventSummary & Partial<EventDetail> }) {
  const { t } = useTranslation('events');
  const words = useWords();
  const { span } = useEventWords(event);
  const { booking } = event;
  const tag = tagOf(event);
  return (
    <Card>
      <Heading variant="dialogTitle">{event.title}</Heading>
      {tag && <EventTag tag={tag} className="self-start" />}
      <Fact icon="clock" text={span} />
      {event.place ? <Fact icon="map-pin" text={event.place} /> : null}
      {event.creator_name !== undefined && (
        <Fact icon="user" text={t('organiser', { name: words.person(event.creator_name) })} />
      )}
      {booking?.status === 'active' && (
        <Fact
          icon="key"
          text={t('booked', { name: booking.resource_name })}
          detail={words.span(booking.starts_at, booking.ends_at, 'day')}
        />
      )}
      {booking?.status === 'cancelled' && (
        <Notice tone="waiting" text={t('bookingCancelled', { name: booking.resource_name })} />
      )}
      {event.description ? (
        <Text selectable className="border-t border-line pt-3">
          {event.description}
        </Text>
      ) : null}
    </Card>
  );
}
