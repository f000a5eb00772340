import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

const GATEHOUSE_PATH = 'M12 12h5v4h4.5v-4h5v4H31v-4h5v25h-8v-8a4 4 0 0 0-8 0v8h-8z';

export function Logo({ size = 48 }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={12} fill={colors.brand} />
      <Path d={GATEHOUSE_PATH} fill={colors.onBrand} />
    </Svg>
  );
}
