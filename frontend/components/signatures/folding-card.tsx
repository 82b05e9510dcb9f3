import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A row that sums something up, and unfolds to show it all. */
export function FoldingCard({ icon, title, detail, startsOpen = false, children }: Props) {
  const [open, setOpen] = useState(startsOpen);
  return (
    <Card className="gap-0 p-0">
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-3 rounded-2xl p-3.5"
      >
        <IconTile icon={icon} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {detail ? <Text variant="meta">{detail}</Text> : null}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="soft" />
      </Touchable>
      {open && <View className="gap-3 border-t border-line p-4">{children}</View>}
    </Card>
  );
}
