import type { ReactNode } from 'react';
import { Card } from './card';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tone';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  /** The next step, as a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, text, children }: Props) {
  return (
    <Card className="items-center px-5 py-8">
      <IconTile round icon={icon} tone={tone} />
      <Text variant="title" className="max-w-full text-center">
        {title}
      </Text>
      {text ? <Text className="max-w-full text-center text-soft">{text}</Text> : null}
      {children}
    </Card>
  );
}
