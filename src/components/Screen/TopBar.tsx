import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export type TopBarProps = {
  title: string;
  subtitle: string;
  /** Makes the title area a button, shown by a chevron after the subtitle. */
  subtitleAction?: { label: string; onPress(): void };
  leading?: ReactNode;
  actions?: ReactNode;
};

export function TopBar({
  title,
  subtitle,
  subtitleAction,
  leading,
  actions,
}: TopBarProps): ReactElement {
  const titles = (
    <>
      <Text variant="cardTitle" color="headerForeground" role="heading" numberOfLines={1}>
        {title}
      </Text>
      <Row gap="xs">
        <Text variant="badge" color="headerForeground" numberOfLines={1} style={styles.subtitle}>
          {subtitle}
        </Text>
        {subtitleAction && <Icon name="chevron-down" size={14} color="headerForeground" />}
      </Row>
    </>
  );
  return (
    <Row gap="none" style={[styles.bar, !leading && styles.withoutLeading]}>
      {leading}
      {subtitleAction ? (
        <Touchable
          aria-label={`${title}, ${subtitle}, ${subtitleAction.label}`}
          onPress={subtitleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 3, borderRadius: radii.control, borderWidth: 1, borderColor: colors.divider },
  withoutLeading: { paddingLeft: spacing.md },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: 2 },
  subtitle: { flexShrink: 1 },
});
