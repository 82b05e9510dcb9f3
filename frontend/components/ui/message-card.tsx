import { capitalise } from '@resident/contract/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/hooks/use-words';
import { Card } from './card';
import { Text } from './text';

interface Props {
  message: { author_name: string | null; created_at: string; body: string };
  /** A small button, beside the author. */
  action?: ReactNode;
  children?: ReactNode;
  className?: string;
}

/** What someone wrote, with their name and the time. */
export function MessageCard({ message, action, children, className }: Props) {
  const { person, when } = useWords();
  return (
    <Card className={className}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong">{person(message.author_name)}</Text>
          <Text variant="meta">{capitalise(when(message.created_at))}</Text>
        </View>
        {action}
      </View>
      <Text selectable>{message.body}</Text>
      {children}
    </Card>
  );
}
