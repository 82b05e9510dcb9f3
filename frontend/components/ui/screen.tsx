import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/hooks/use-back-button';
import { useTitleFocus } from '@/hooks/use-title-focus';
import { useProperty } from '@/lib/property';
import { useGo } from '@/navigation/use-go';
import { useTabBar } from '@/store/tab-bar';
import { Icon } from './icon';
import { OfflineBanner } from './offline-banner';
import { Heading, Text } from './text';
import { Touchable } from './touchable';
import { UpdateBanner } from './update-banner';

interface Props {
  title: string;
  /** The property's name and the user's units, unless given. */
  subtitle?: string;
  /** At the right of the title bar: a badge, or small buttons. */
  actions?: ReactNode;
  /** A `Body` or a `List`, then perhaps an `ActionBar`. */
  children: ReactNode;
}

/** A screen inside a property: title bar, the way back where there is one, and the offline banner. */
export function Screen({ title, subtitle, actions, children }: Props) {
  const { t } = useTranslation();
  const { name, units } = useProperty();
  const { back, hasBack, isTop } = useGo();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const titleRef = useTitleFocus(focused, title);

  useBackButton(focused && hasBack, back);
  useLayoutEffect(
    () => navigation.setOptions({ title: title === name ? name : `${title} · ${name}` }),
    [navigation, title, name],
  );
  useLayoutEffect(() => {
    if (focused) useTabBar.setState({ hidden: !isTop });
  }, [focused, isTop]);

  return (
    <View role="main" className="flex-1 bg-page">
      <View className="border-b border-line bg-card" style={{ paddingTop: top }}>
        <View className="min-h-16 flex-row items-center px-4 py-2">
          {hasBack && (
            <Touchable
              aria-label={t('back')}
              onPress={back}
              className="-ml-2.5 mr-1 w-11 items-center justify-center rounded-xl"
            >
              <Icon name="arrow-left" size={24} />
            </Touchable>
          )}
          <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
            <View ref={titleRef} tabIndex={-1} className="shrink grow basis-36">
              <Heading level={1} numberOfLines={3}>
                {title}
              </Heading>
              <Text variant="meta" numberOfLines={3}>
                {subtitle ?? [name, ...units.map((unit) => unit.label)].join(' · ')}
              </Text>
            </View>
            {actions ? (
              <View className="max-w-full flex-row flex-wrap items-center gap-2">{actions}</View>
            ) : null}
          </View>
        </View>
      </View>
      <OfflineBanner />
      {isTop && <UpdateBanner />}
      {children}
    </View>
  );
}
