import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { CARD } from './card';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tone';
import { Touchable } from './touchable';

interface FrameProps {
  selected?: boolean;
  /** Without a card of its own, for use inside one. */
  plain?: boolean;
  onPress?(): void;
  className?: string;
}

/** The card of a list's item, pressable when it leads somewhere. */
export function RowFrame({
  selected,
  plain,
  onPress,
  className,
  children,
}: FrameProps & { children: ReactNode }) {
  const classes = cn(!plain && [CARD, 'p-3.5'], selected && 'border-primary', className);
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Touchable onPress={onPress} aria-current={selected} className={classes}>
      {children}
    </Touchable>
  );
}

interface Props extends FrameProps {
  title: string;
  /** The grey line under the title. */
  detail?: string;
  /** A badge under the text. */
  note?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Takes the chevron's place, and drops under the text where there is no room. Not for buttons in a pressable row. */
  trailing?: ReactNode;
}

export function Row({ title, detail, note, icon, tone, trailing, className, ...frame }: Props) {
  return (
    <RowFrame {...frame} className={cn('flex-row items-center gap-3', className)}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className={cn('shrink grow', detail && 'basis-[8rem]')}>
          <Text variant="strong">{title}</Text>
          {detail ? <Text variant="meta">{detail}</Text> : null}
          {note ? <View className="items-start pt-1.5">{note}</View> : null}
        </View>
        {trailing}
      </View>
      {frame.onPress && !trailing && <Icon name="chevron-right" color="soft" />}
    </RowFrame>
  );
}
