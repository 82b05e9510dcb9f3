import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  className?: string;
}

interface Props<Value> extends ChoiceProps<Value> {
  /** They switch between views, where radio buttons would answer a question. */
  tabs?: boolean;
  classOf(chosen: boolean): string;
  children(option: Option<Value>, chosen: boolean): ReactNode;
}

const ARROWS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

/** One of several. Pills, radios and segments differ only in how they draw an option. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  className,
  tabs,
  classOf,
  children,
}: Props<Value>) {
  const keyboard = Platform.OS === 'web' && {
    onKeyDown(event: KeyboardEvent) {
      const step = ARROWS[event.key];
      if (!step || event.altKey || event.metaKey) return;
      event.preventDefault();
      const buttons = Array.from((event.currentTarget as Element).children) as HTMLElement[];
      const index = (buttons.indexOf(event.target as HTMLElement) + step) % buttons.length;
      buttons.at(index)?.focus();
      const option = options.at(index);
      if (option && !tabs) onChange(option.value);
    },
  };
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} className={className} {...keyboard}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            className={classOf(chosen)}
          >
            {children(option, chosen)}
          </Touchable>
        );
      })}
    </View>
  );
}
