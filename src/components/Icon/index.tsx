import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, colors } from '@/constants/theme';

export type IconName = ComponentProps<typeof Feather>['name'] | 'euro';

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  if (name === 'euro') {
    // Feather has no euro sign; this one follows its grid and stroke.
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path
          d="M19 6a8 8 0 1 0 0 12M3 10h11M3 14h9"
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    );
  }
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
