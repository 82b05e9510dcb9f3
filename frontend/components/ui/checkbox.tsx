import { Root } from '@rn-primitives/checkbox';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

/** The words are part of the target. */
export function Checkbox({ label, detail, checked, disabled, onChange }: Props) {
  return (
    <Root
      checked={checked}
      disabled={disabled}
      onCheckedChange={onChange}
      className={cn(
        'min-h-11 flex-row items-center gap-3 rounded-lg active:opacity-70',
        disabled && 'opacity-60',
      )}
    >
      <View
        className={cn(
          'h-7 w-7 items-center justify-center rounded-lg border-2',
          checked ? 'border-primary bg-primary' : 'border-field bg-card',
        )}
      >
        {checked && <Icon name="check" color="on-primary" size={18} />}
      </View>
      <View className="flex-1 py-1">
        <Text>{label}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </View>
    </Root>
  );
}
