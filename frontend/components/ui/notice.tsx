import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { isTransient, messageOf } from '@/lib/failure';
import { useLocale } from '@/lib/i18n';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tone';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** A small button, shown under the text. */
  action?: ReactNode;
  className?: string;
}

export function Notice({ text, tone = 'info', icon, action, className }: Props) {
  const look = TONES[tone];
  return (
    <View className={cn('flex-row gap-2.5 rounded-xl border p-3', look.surface, className)}>
      <View className="pt-px">
        <Icon name={icon ?? look.icon} color={look.color} size={18} />
      </View>
      <View className="flex-1 items-start gap-2">
        <Text role={tone === 'bad' ? 'alert' : undefined} className={cn('max-w-full text-sm', look.text)}>
          {text}
        </Text>
        {action}
      </View>
    </View>
  );
}

/** Says why a call failed, and offers to try again where that may help. Shows nothing without an error. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?(): void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  if (!error) return null;
  const retry = onRetry && isTransient(error) && (
    <Button small variant="outline" label={t('retry')} onPress={onRetry} />
  );
  return <Notice tone="bad" text={messageOf(error, locale)} action={retry} />;
}
