import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { DISABLED_OPACITY, Touchable } from '../Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
  isDestructive?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
};

/** Text without spaces, such as an e-mail address, is truncated rather than broken mid-word. */
function getLineLimit(text: string): number | undefined {
  return /\s/.test(text) ? undefined : 1;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { onPress, disabled, isDestructive, isChecked } = props;
  const { trailing = onPress && !disabled && <Icon name="chevron-right" color="textSecondary" /> } =
    props;
  const titleColor = isDestructive ? 'errorText' : 'textHeading';
  const content = (
    <>
      {props.leading}
      {props.icon && (
        <View
          style={[styles.icon, isDestructive && styles.destructiveIcon, disabled && styles.dimmed]}
        >
          <Icon name={props.icon} size={18} color={isDestructive ? 'errorText' : 'priceText'} />
        </View>
      )}
      <Column gap="none" grow>
        <Text
          variant="label"
          color={disabled ? 'textSecondary' : titleColor}
          numberOfLines={getLineLimit(props.title)}
        >
          {props.title}
        </Text>
        {props.subtitle ? (
          <Text variant="metadata" numberOfLines={getLineLimit(props.subtitle)}>
            {props.subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      disabled={disabled}
      dimsWhenDisabled={false}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** One line of a card's details, after a small icon. */
export function DetailLine(props: {
  icon: IconName;
  text: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <Row>
      <Icon name={props.icon} size={16} />
      <Text grow>{props.text}</Text>
      {props.trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.brandContainer,
  },
  dimmed: { opacity: DISABLED_OPACITY },
  destructiveIcon: { backgroundColor: colors.errorContainer },
});
