import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { HEX_COLOR_PATTERN, isDarkColor } from '@/lib/colors';

function Sample({ color, label }: { color: string; label: string }): ReactElement {
  const backgroundColor = HEX_COLOR_PATTERN.test(color) ? color : colors.track;
  return (
    <View style={[styles.sample, { backgroundColor }]}>
      <Text variant="button" color={isDarkColor(backgroundColor) ? 'onColor' : 'onBrand'} centered>
        {label}
      </Text>
    </View>
  );
}

export function ColorPreview(props: { primaryColor: string; accentColor: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden>
      <Sample color={props.primaryColor} label={t('common.continue')} />
      <Sample color={props.accentColor} label={t('checkout.methods.giftcard')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  sample: {
    flex: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
  },
});
