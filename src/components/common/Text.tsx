import type { FC } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { type Color, COLORS } from '../../constants/theme';
import {
  FONTS,
  TYPE,
  type TypeName,
  type TypeStyle,
} from '../../constants/typography';
import { useWording } from '../../context/LocaleContext';
import { directionOf, hasArabic, keepNumbersInOrder } from '../../utils/bidi';

export interface TextProps extends NativeTextProps {
  type?: TypeName;
  color?: Color;
  centred?: boolean;
  /** Written by a user, so it takes its own direction. */
  own?: boolean;
}

const styleOf = (
  { size, weight, tracking = 0, capitals, figures }: TypeStyle,
  arabic: boolean,
): TextStyle =>
  arabic
    ? {
        fontFamily: FONTS.arabic[weight],
        fontSize: Math.max(size, 12),
        lineHeight: Math.round(size * 1.6),
      }
    : {
        fontFamily: FONTS[figures ? 'figures' : 'latin'][weight],
        fontSize: size,
        lineHeight: Math.round(size * (size >= 20 ? 1.25 : 1.4)),
        letterSpacing: size * tracking,
        textTransform: capitals ? 'uppercase' : 'none',
      };

const sheetFor = (arabic: boolean): Record<string, TextStyle> =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(TYPE).map(([name, type]) => [name, styleOf(type, arabic)]),
    ),
  );

const LATIN = sheetFor(false);
const ARABIC = sheetFor(true);
const INKS = StyleSheet.create(
  Object.fromEntries(
    Object.entries(COLORS).map(([name, color]) => [name, { color }]),
  ),
);

/** The script of the text chooses its font, since the Latin ones have no Arabic. */
export const Text: FC<TextProps> = ({
  type = 'body',
  color = 'text',
  centred,
  own,
  style,
  children,
  ...rest
}) => {
  const { isRTL } = useWording();
  const text = typeof children === 'string' ? children : '';
  const pageDirection = isRTL ? 'rtl' : 'ltr';
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        (hasArabic(text) ? ARABIC : LATIN)[type],
        styles[own ? directionOf(text) : pageDirection],
        INKS[color],
        own && styles.own,
        centred && styles.centred,
        style,
      ]}
    >
      {own ? keepNumbersInOrder(text) : children}
    </NativeText>
  );
};

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  // A short text sits where the page starts, whichever way it reads.
  own: { alignSelf: 'flex-start', maxWidth: '100%', flexShrink: 1 },
  centred: { textAlign: 'center', alignSelf: 'center' },
});
