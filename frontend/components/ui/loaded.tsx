import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { isTransient, messageOf } from '@/lib/failure';
import { useLocale } from '@/lib/i18n';
import { useColors } from '@/lib/theme';
import { Button } from './button';
import { EmptyState } from './empty-state';

/** What `useRead` and `usePages` give. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

export function Spinner() {
  const { t } = useTranslation();
  return (
    <View className="items-center p-10">
      <ActivityIndicator size="large" aria-label={t('loading')} color={useColors().accent} />
    </View>
  );
}

/** Stands in for data that is not there: a spinner, or what went wrong and a way to try again. */
export function NotLoaded({ query }: { query: Omit<Loadable<unknown>, 'data'> }) {
  const { t } = useTranslation();
  const locale = useLocale();
  if (!query.error) return <Spinner />;
  const offline = isTransient(query.error);
  return (
    <EmptyState
      icon={offline ? 'wifi-off' : 'alert-circle'}
      tone="neutral"
      title={t(offline ? 'needsConnection' : 'cannotShow')}
      text={messageOf(query.error, locale)}
    >
      <Button variant="outline" icon="refresh-cw" label={t('retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

/** Shows its children once there is data, fresh or saved. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}) {
  return query.data === undefined ? <NotLoaded query={query} /> : children(query.data);
}
