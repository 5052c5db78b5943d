import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type FC, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { COLORS } from '../../constants/theme';
import { FONTS } from '../../constants/typography';
import { useWording } from '../../context/LocaleContext';
import { directionOf, hasArabic } from '../../utils/bidi';
import { FIELD_BOX } from './FieldFrame';
import { InSheet } from './Sheet';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
}

const WORD_KEYPADS: TextInputProps['inputMode'][] = [undefined, 'search'];

/** A sheet's portal brings `value` a render late, so the box shows each keystroke itself. */
const SheetInput: FC<TextInputProps> = ({ value, onChangeText, ...rest }) => {
  const [held, setHeld] = useState({ value, text: value });
  if (held.value !== value) {
    setHeld({ value, text: value });
  }
  return (
    <BottomSheetTextInput
      {...rest}
      value={held.text}
      onChangeText={text => {
        setHeld({ value, text });
        onChangeText?.(text);
      }}
    />
  );
};

/** The bare box of a text field. Figures and addresses in it run left to right. */
export const Input: FC<InputProps> = ({
  label,
  invalid,
  style,
  onFocus,
  onBlur,
  ...rest
}) => {
  const { isRTL } = useWording();
  const [focused, setFocused] = useState(false);
  const Box = useContext(InSheet) ? SheetInput : TextInput;
  const shown = rest.value || rest.placeholder || label;
  return (
    <Box
      aria-label={label}
      placeholderTextColor={COLORS.muted}
      selectionColor={COLORS.action}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      {...rest}
      onFocus={event => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        isRTL && styles.fromRight,
        hasArabic(shown) && styles.arabic,
        styles[
          WORD_KEYPADS.includes(rest.inputMode) ? directionOf(shown) : 'ltr'
        ],
        rest.multiline && styles.tall,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  box: {
    ...FIELD_BOX,
    minWidth: 0,
    paddingVertical: 10,
    color: COLORS.text,
    fontFamily: FONTS.latin.regular,
    fontSize: 16,
    textAlign: 'left',
  },
  // Unlike every other style, an input's alignment isn't mirrored for it.
  fromRight: { textAlign: 'right' },
  arabic: { fontFamily: FONTS.arabic.regular },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  tall: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: COLORS.action },
  invalid: { borderColor: COLORS.bad },
});
