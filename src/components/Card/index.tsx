import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes, spacing, type Tone } from '@/constants/theme';

import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type CardProps = {
  children: ReactNode;
  /** The colour of the status stripe. */
  tone?: Tone;
  onPress?(): void;
  isSelected?: boolean;
  /** Controls below the pressable area, which cannot be nested in it. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  tone,
  onPress,
  isSelected,
  footer,
  style,
}: CardProps): ReactElement {
  const contentStyle = [styles.content, tone && styles.besideStripe];
  return (
    <View style={[styles.card, style]}>
      {tone && <View style={[styles.stripe, { backgroundColor: colors[tone] }]} />}
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={contentStyle}>{children}</View>
      )}
      {footer ? <View style={[contentStyle, styles.footer]}>{footer}</View> : null}
      {isSelected && <View style={styles.selection} />}
    </View>
  );
}

type SectionProps = { title: string; action?: ReactNode; children: ReactNode };

/** A card under a small upper-case heading. */
export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Card>
      <Row style={styles.sectionHeader}>
        <Text variant="overline" role="heading" grow>
          {title}
        </Text>
        {action ? <View style={styles.sectionAction}>{action}</View> : null}
      </Row>
      {children}
    </Card>
  );
}

/** A heading that sits directly on the page, above a list of cards. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="overline" color="textPrimary" role="heading" style={styles.listHeading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  content: { padding: 14, gap: 6 },
  besideStripe: { paddingLeft: 13 + sizes.stripe, paddingVertical: spacing.md },
  footer: { paddingTop: 0 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: sizes.stripe },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  sectionHeader: { minHeight: 20 },
  sectionAction: { marginVertical: -spacing.md },
  listHeading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
