import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/button';
import { dayInOtherWeek, type ShownDay } from '@/lib/slot-grid';

/** The window's days, and the one in view. */
export interface DayChoice {
  days: ShownDay[];
  date: string;
  onDate(date: string): void;
}

type Props = DayChoice & Pick<ButtonProps, 'variant'> & { step: 1 | -1 };

export function WeekArrow({ days, date, onDate, step, variant }: Props) {
  const { t } = useTranslation('bookings');
  const target = dayInOtherWeek(days, date, step);
  return (
    <Button
      iconOnly
      variant={variant}
      icon={step > 0 ? 'chevron-right' : 'chevron-left'}
      label={t(step > 0 ? 'nextWeek' : 'previousWeek')}
      disabled={!target}
      onPress={() => target && onDate(target.date)}
    />
  );
}
