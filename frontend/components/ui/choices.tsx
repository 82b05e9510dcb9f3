import type { ReactNode } from 'react';
import { View } from 'react-native';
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
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} className={className}>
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
