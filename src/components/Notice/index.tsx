import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

const APPEARANCES = {
  error: { icon: 'alert-triangle', background: 'errorContainer', foreground: 'errorText' },
  warning: { icon: 'alert-circle', background: 'brandContainer', foreground: 'priceText' },
  info: { icon: 'info', background: 'primaryContainer', foreground: 'primaryText' },
  success: { icon: 'check-circle', background: 'successContainer', foreground: 'success' },
} as const;

type NoticeProps = { message: string; variant?: keyof typeof APPEARANCES };

export function Notice({ message, variant = 'info' }: NoticeProps): ReactElement {
  const { icon, background, foreground } = APPEARANCES[variant];
  return (
    <Row
      role={variant === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={foreground} />
      </View>
      <Text color={variant === 'error' ? foreground : 'textHeading'} grow>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 2 },
  notice: { alignItems: 'flex-start', padding: spacing.md, borderRadius: radii.control },
});
