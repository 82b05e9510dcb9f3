import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSidebarWidth } from '@/hooks/use-sidebar-width';
import { useWords } from '@/hooks/use-words';
import { cn } from '@/lib/cn';
import { useProperty } from '@/lib/property';
import { openEntry, useMenu, type MenuEntry } from './menu';

const STARTS_GROUP = ['documents', 'more'];

function Entry({ entry, active, onPress }: { entry: MenuEntry; active: boolean; onPress(): void }) {
  return (
    <Touchable
      role="link"
      aria-current={active && 'page'}
      onPress={onPress}
      className={cn(
        'flex-row items-center gap-3 rounded-xl border px-3 py-1.5',
        active ? 'border-side-active' : 'border-transparent web:hover:bg-side-raised',
      )}
    >
      <Icon name={entry.icon} color={active ? 'side-ink' : 'side-label'} />
      <Text className={cn('flex-1', active ? 'font-semibold text-side-ink' : 'text-side-label')}>
        {entry.label}
      </Text>
      {entry.waiting > 0 && (
        <View className="min-w-6 items-center rounded-full bg-primary px-1.5 py-0.5">
          <Text className="text-xs font-semibold text-on-primary">{entry.waiting}</Text>
        </View>
      )}
    </Touchable>
  );
}

export function Sidebar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const place = useProperty();
  const standing = useWords().standing(place);
  const width = useSidebarWidth();
  const open = props.state.routes[props.state.index]?.name;

  return (
    <View
      role="navigation"
      aria-label={t('menu')}
      className="bg-side"
      style={{ width, paddingTop: props.insets.top }}
    >
      <ScrollView contentContainerClassName="gap-1.5 p-4">
        <Touchable
          aria-label={`${place.name} ${standing}. ${t('switchProperty')}`}
          onPress={() => props.navigation.navigate('Properties')}
          className="mb-2 flex-row items-center gap-2 rounded-xl bg-side-raised p-3"
        >
          <View className="flex-1">
            <Text variant="strong" className="text-side-ink">
              {place.name}
            </Text>
            <Text className="text-xs text-side-label">{standing}</Text>
          </View>
          <Icon name="chevron-down" color="side-label" />
        </Touchable>
        {useMenu().map((entry) => (
          <Fragment key={entry.name}>
            {STARTS_GROUP.includes(entry.name) && <View className="my-2 h-px bg-side-raised" />}
            <Entry entry={entry} active={entry.name === open} onPress={() => openEntry(props, entry)} />
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}
