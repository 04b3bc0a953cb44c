import type { IconName } from '@/components/ui/icon';
import type { Accent, Theme } from '@/constants/theme';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export function getToneAccent({ colors }: Theme, tone: Tone): Accent {
  return tone === 'neutral'
    ? { color: colors.textSecondary, tint: colors.muted }
    : { color: colors[tone], tint: colors[`${tone}Tint`] };
}

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};
