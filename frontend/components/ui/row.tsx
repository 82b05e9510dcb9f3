import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { CARD } from './card';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tone';
import { Touchable } from './touchable';

interface Props {
  title: string;
  /** The grey line under the title. */
  detail?: string;
  /** A badge under the text. */
  note?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Takes the chevron's place, and drops under the text where there is no room. Not for buttons in a pressable row. */
  trailing?: ReactNode;
  selected?: boolean;
  /** Without a card of its own, for use inside one. */
  plain?: boolean;
  onPress?(): void;
  className?: string;
}

export function Row({
  title,
  detail,
  note,
  icon,
  tone,
  trailing,
  selected,
  plain,
  onPress,
  className,
}: Props) {
  const classes = cn(
    'flex-row items-center gap-3',
    !plain && [CARD, 'p-3.5'],
    selected && 'border-primary',
    className,
  );
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="shrink grow basis-32">
          <Text variant="strong">{title}</Text>
          {detail ? <Text variant="meta">{detail}</Text> : null}
          {note ? <View className="items-start pt-1.5">{note}</View> : null}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" color="soft" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} aria-current={selected} className={classes}>
      {content}
    </Touchable>
  ) : (
    <View className={classes}>{content}</View>
  );
}
