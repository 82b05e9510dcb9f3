import type { EventDetail } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { useProperty } from '@/lib/property';
import { useEventWords } from './use-event-words';

export function Attendees({ event }: { event: EventDetail }) {
  const { t } = useTranslation('events');
  const { person, you } = useWords();
  const { user } = useProperty();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading level={3}>{t('attendees')}</Heading>
        <Text variant="meta" aria-live="polite">
          {useEventWords(event).going}
        </Text>
      </View>
      {event.attendees.length === 0 ? (
        <Text className="text-soft">{t('nobody')}</Text>
      ) : (
        <View role="list" className="gap-2">
          {event.attendees.map(({ user_id, display_name }) => (
            <Text key={user_id} role="listitem">
              {user_id === user.id ? you(person(display_name)) : person(display_name)}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}
