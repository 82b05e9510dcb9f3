import { cva } from 'class-variance-authority';
import { ActivityIndicator } from 'react-native';
import { cn } from '@/lib/cn';
import { useColors, type ColorToken } from '@/lib/theme';
import { useOnline } from '@/store/connection';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const surface = cva('max-w-full flex-row items-center justify-center gap-2 rounded-xl border py-2', {
  variants: {
    variant: {
      primary: 'border-primary bg-primary',
      outline: 'border-line bg-card',
      danger: 'border-bad-line bg-card',
      ghost: 'border-transparent',
    },
    small: { true: 'min-h-11 px-3', false: 'min-h-12 px-4' },
  },
});

const INK = {
  primary: ['on-primary', 'text-on-primary'],
  outline: ['ink', 'text-ink'],
  danger: ['bad', 'text-bad'],
  ghost: ['accent', 'text-accent'],
} satisfies Record<string, [ColorToken, string]>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof INK;
  small?: boolean;
  /** Shows the icon alone; the label is left for screen readers. */
  iconOnly?: boolean;
  busy?: boolean;
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean;
}

export function Button(props: ButtonProps) {
  const {
    label,
    icon,
    variant = 'primary',
    small = false,
    iconOnly,
    busy,
    writes,
    className,
    onPress,
    ...rest
  } = props;
  const online = useOnline();
  const colors = useColors();
  const disabled = Boolean(rest.disabled || (writes && !online));
  const [color, textColor] = INK[variant];
  return (
    <Touchable
      aria-label={iconOnly ? label : undefined}
      aria-busy={busy}
      {...rest}
      disabled={disabled}
      // A busy button stays enabled, or it would lose the keyboard's focus.
      onPress={busy ? undefined : onPress}
      className={cn(
        surface({ variant, small: small || Boolean(iconOnly) }),
        iconOnly && 'w-11 px-0',
        disabled && 'opacity-50',
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={iconOnly ? 22 : 18} />
      )}
      {!iconOnly && (
        <Text variant={small ? 'label' : 'strong'} className={cn('shrink text-center', textColor)}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
