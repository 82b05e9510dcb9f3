import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { useTextScale } from '@/hooks/use-text-scale';
import { cn } from '@/lib/cn';
import { useTabBar } from '@/store/tab-bar';
import { openEntry, useMenu } from './menu';
import { TABS } from './section';

/** What the five labels take side by side at the usual text size, with a little air. */
const LABELS_WIDTH = 260;
const MOST_GROWTH = 2;

export function TabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const hidden = useTabBar((state) => state.hidden);
  const tabs = useMenu().filter(({ name }) => TABS.includes(name));
  const open = props.state.routes[props.state.index]?.name;
  const current = tabs.some(({ name }) => name === open) ? open : 'more';
  // Large labels need two lines, and the icons make room for the second.
  const twoLines = Math.min(useTextScale(), MOST_GROWTH) * LABELS_WIDTH > useWindowDimensions().width;

  // It would ride on top of the keyboard, in the little room that is left.
  if (useKeyboardOpen()) return null;
  return (
    <View className="bg-card" style={{ paddingBottom: props.insets.bottom }}>
      {!hidden && (
        <View role="navigation" aria-label={t('menu')} className="flex-row flex-wrap border-t border-line">
          {tabs.map((tab) => {
            const active = tab.name === current;
            return (
              <Touchable
                key={tab.name}
                role="link"
                aria-current={active && 'page'}
                onPress={() => openEntry(props, tab)}
                className={cn(
                  'grow items-center justify-center gap-0.5 px-0.5',
                  twoLines ? ['min-w-[30%]', active && 'bg-tint'] : 'min-h-[60px] py-1',
                )}
              >
                {!twoLines && <Icon name={tab.icon} color={active ? 'accent' : 'soft'} size={23} />}
                <Text
                  maxFontSizeMultiplier={MOST_GROWTH}
                  className={cn(
                    'min-w-11 text-center text-xs font-semibold',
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
