import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { type FocusEvent, TextInput, type TextInputProps, View } from 'react-native';

import { BORDER_WIDTH, BUTTON_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { DEFAULT_MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/typography';
import { createStylesHook, useColors, useThemeScheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { InlineMessage } from './InlineMessage';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'value' | 'onFocus'> {
  label: string;
  /** For a field whose card title already names it. */
  isLabelHidden?: boolean;
  errorMessage?: string;
}

/** Uncontrolled: a sheet's portal delivers props one render late, which would move the cursor. */
export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const enclosingSheet = useBottomSheetInternal(true);

  // A sheet moves above the keyboard only once it knows that the focused input is its own.
  function reportFocus({ nativeEvent: { target } }: FocusEvent): void {
    enclosingSheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="smallStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <TextInput
        onFocus={reportFocus}
        aria-label={label}
        keyboardAppearance={useThemeScheme()}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.chartMark}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          errorMessage !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {errorMessage !== undefined && <InlineMessage tone="error" message={errorMessage} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm },
  input: {
    minHeight: BUTTON_HEIGHT,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    color: colors.textPrimary,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: {
    minHeight: 2 * BUTTON_HEIGHT,
    maxHeight: 4 * BUTTON_HEIGHT,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: colors.destructive },
}));
