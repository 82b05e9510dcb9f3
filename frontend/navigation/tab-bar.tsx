import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { cn } from '@/lib/cn';
import { useTabBar } from '@/store/tab-bar';
import { openEntry, useMenu } from './menu';
import { TABS } from './section';

export function TabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const hidden = useTabBar((state) => state.hidden);
  const tabs = useMenu().filter(({ name }) => TABS.includes(name));
  const open = props.state.routes[props.state.index]?.name;
  const current = tabs.some(({ name }) => name === open) ? open : 'more';

  // It would ride on top of the keyboard, in the little room that is left.
  if (useKeyboardOpen()) return null;
  return (
    <View className="bg-card" style={{ paddingBottom: props.insets.bottom }}>
      {!hidden && (
        <View role="navigation" aria-label={t('menu')} className="flex-row border-t border-line">
          {tabs.map((tab) => {
            const active = tab.name === current;
            return (
              <Touchable
                key={tab.name}
                role="link"
                aria-current={active && 'page'}
                onPress={() => openEntry(props, tab)}
                className="h-[60px] grow basis-auto items-center justify-center gap-0.5 px-0.5"
              >
                <Icon name={tab.icon} color={active ? 'accent' : 'soft'} size={23} />
                {/* Five labels share one line, so like the platforms' own tab bars they keep their size. */}
                <Text
                  allowFontScaling={false}
                  className={cn(
                    'min-w-11 text-center text-[12px] font-semibold leading-[16px]',
                    active ? 'text-accent' : 'text-soft',
                  )}
                >
                  {tab.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
    </View>
  );
}
