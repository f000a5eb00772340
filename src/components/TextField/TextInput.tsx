import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useContext } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  StyleSheet,
  type TextInputProps,
} from 'react-native';

import { colors, fonts } from '@/constants/theme';

import { SheetContext } from '../Sheet/context';
import { MAX_FONT_SCALE } from '../Text';

/** An unframed input. In a bottom sheet on a phone, it makes the sheet avoid the keyboard. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const isInBottomSheet = useContext(SheetContext)?.isBottomSheet && Platform.OS !== 'web';
  const Input = isInBottomSheet ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Below 16, mobile Safari zooms the page when an input takes focus.
  input: { fontFamily: fonts.regular, fontSize: 16, color: colors.textHeading },
});
