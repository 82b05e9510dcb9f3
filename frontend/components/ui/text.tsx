import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps } from 'react-native';
import { cn } from '@/lib/cn';

const text = cva('font-sans text-ink', {
  variants: {
    variant: {
      figure: 'text-2xl font-bold',
      dialogTitle: 'text-xl font-bold',
      title: 'text-lg font-bold',
      strong: 'text-base font-semibold',
      body: 'text-base',
      label: 'text-sm font-semibold',
      meta: 'text-sm text-soft',
      small: 'text-xs text-soft',
    },
  },
  defaultVariants: { variant: 'body' },
});

type Props = TextProps & VariantProps<typeof text>;

export function Text({ variant, className, ...props }: Props) {
  return <NativeText className={cn(text({ variant }), className)} {...props} />;
}

/** A screen's title is level 1; its sections are level 2. */
export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant="title" {...props} />;
}
