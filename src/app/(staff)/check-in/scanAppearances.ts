import type { ScanResult } from '@/api';
import type { IconName } from '@/components';
import type { ColorName } from '@/constants/theme';

type ScanAppearance = { background: ColorName; foreground: ColorName; icon: IconName };

export const SCAN_APPEARANCES: Record<ScanResult | 'offline', ScanAppearance> = {
  valid: { background: 'success', foreground: 'onColor', icon: 'check' },
  already_used: { background: 'warningSurface', foreground: 'onBrand', icon: 'rotate-ccw' },
  void: { background: 'error', foreground: 'onColor', icon: 'slash' },
  unknown: { background: 'error', foreground: 'onColor', icon: 'x' },
  wrong_date: { background: 'error', foreground: 'onColor', icon: 'calendar' },
  wrong_location: { background: 'error', foreground: 'onColor', icon: 'map-pin' },
  offline: { background: 'darkSurface', foreground: 'onColor', icon: 'wifi-off' },
};
