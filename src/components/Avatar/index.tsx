import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { getInitials } from '@/lib/text';

import { Text } from '../Text';

export function Avatar({ name, size = 34 }: { name: string; size?: number }): ReactElement {
  return (
    <View style={[styles.avatar, { width: size, height: size }]} aria-hidden>
      <Text
        variant={size > 44 ? 'cardTitle' : 'metadataStrong'}
        color="onColor"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.headerForeground,
  },
});
