import type { ColorToken } from '@/lib/theme';
import type { IconName } from './icon';

export type Tone = 'info' | 'good' | 'waiting' | 'bad' | 'neutral';

export const TONES: Record<Tone, { surface: string; text: string; color: ColorToken; icon: IconName }> = {
  info: { surface: 'border-tint-line bg-tint', text: 'text-accent', color: 'accent', icon: 'info' },
  good: { surface: 'border-good-line bg-good-fill', text: 'text-good', color: 'good', icon: 'check-circle' },
  waiting: {
    surface: 'border-waiting-line bg-waiting-fill',
    text: 'text-waiting',
    color: 'waiting',
    icon: 'alert-triangle',
  },
  bad: { surface: 'border-bad-line bg-bad-fill', text: 'text-bad', color: 'bad', icon: 'alert-circle' },
  neutral: { surface: 'border-line bg-fill', text: 'text-soft', color: 'soft', icon: 'info' },
};
