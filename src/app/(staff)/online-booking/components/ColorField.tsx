import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, FormTextField, Icon, Touchable } from '@/components';
import { colors, radii, sizes, spacing, widgetColors } from '@/constants/theme';
import { isDarkColor } from '@/lib/colors';

type ColorName = keyof typeof widgetColors;

/** Any colour as a hexadecimal code, with a few to tap. */
export function ColorField({ name, label }: { name: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const [field, , helpers] = useField<string>(name);
  return (
    <Column gap="sm">
      <FormTextField name={name} kind="code" label={label} maxLength={7} />
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {(Object.entries(widgetColors) as [ColorName, string][]).map(([colorName, color]) => {
          const isSelected = field.value.toUpperCase() === color;
          return (
            <Touchable
              key={colorName}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`onlineBooking.colorNames.${colorName}`)}
              onPress={() => void helpers.setValue(color)}
              style={[styles.swatch, { backgroundColor: color }]}
            >
              {isSelected && (
                <Icon name="check" color={isDarkColor(color) ? 'onColor' : 'onBrand'} />
              )}
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: spacing.sm },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
});
