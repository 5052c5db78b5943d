import { type FC, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import {
  type Emirate,
  EMIRATE_NAMES,
  EMIRATES,
} from '../../../domain/catalog/emirates';
import type { Attrs } from '../../../domain/listing/fields';
import { collectableDigits } from '../../../domain/listing/numberPatterns';
import { COLORS, PLATE_COLORS } from '../../constants/theme';
import { FONTS } from '../../constants/typography';
import { hasArabic, leftToRight } from '../../utils/bidi';
import { groupedMobile } from '../../utils/describeListing';

const LONG = { width: 450, height: 110 };
const SHORT = { width: 240, height: 146 };

/** In presentation forms: Android draws SVG text letter by letter, joining none. */
const JOINED_NAMES: Record<Emirate, string> = {
  'abu-dhabi': 'ﺃﺑﻮﻇﺒﻲ',
  dubai: 'ﺩﺑﻲ',
  sharjah: 'ﺍﻟﺸﺎﺭﻗﺔ',
  ajman: 'ﻋﺠﻤﺎﻥ',
  'umm-al-quwain': 'ﺃﻡ ﺍﻟﻘﻴﻮﻳﻦ',
  'ras-al-khaimah': 'ﺭﺃﺱ ﺍﻟﺨﻴﻤﺔ',
  fujairah: 'ﺍﻟﻔﺠﻴﺮﺓ',
};

interface LetteringProps {
  text: string;
  x: number;
  y?: number;
  size: number;
  fill?: string;
}

const Lettering: FC<LetteringProps> = ({
  text,
  x,
  size,
  y = LONG.height / 2 + size * 0.36,
  fill = PLATE_COLORS.ink,
}) => (
  <SvgText
    x={x}
    y={y}
    fontSize={size}
    fill={fill}
    textAnchor="middle"
    fontFamily={hasArabic(text) ? FONTS.arabic.heavy : FONTS.figures.heavy}
  >
    {text}
  </SvgText>
);

/** Where each emirate puts its code, its name and the number, and what sets it apart. */
const DESIGNS: Record<
  Emirate,
  {
    code: number;
    name: number;
    digits: number;
    codeFill?: string;
    nameFill?: string;
    mark?: ReactElement;
  }
> = {
  'abu-dhabi': {
    code: 44,
    name: 136,
    digits: 314,
    codeFill: PLATE_COLORS.face,
    mark: (
      <Path
        d="M16 4h68v102H16A12 12 0 0 1 4 94V16A12 12 0 0 1 16 4Z"
        fill={PLATE_COLORS.red}
      />
    ),
  },
  dubai: { code: 48, name: 134, digits: 314, nameFill: PLATE_COLORS.blue },
  sharjah: {
    code: 48,
    name: 136,
    digits: 314,
    mark: (
      <Path d="M86 16v78M186 16v78" stroke={PLATE_COLORS.ink} strokeWidth={2} />
    ),
  },
  ajman: {
    code: 46,
    name: 392,
    digits: 216,
    mark: (
      <G>
        {[
          PLATE_COLORS.red,
          PLATE_COLORS.orange,
          PLATE_COLORS.green,
          PLATE_COLORS.blue,
        ].map((fill, index) => (
          <Circle key={fill} cx={368 + index * 16} cy={93} r={5} fill={fill} />
        ))}
      </G>
    ),
  },
  'umm-al-quwain': { code: 40, name: 132, digits: 318 },
  'ras-al-khaimah': {
    code: 40,
    name: 134,
    digits: 318,
    mark: (
      <Path d="M110 104V86h8v5h8v-5h16v5h8v-5h8v18Z" fill={PLATE_COLORS.sand} />
    ),
  },
  fujairah: {
    code: 46,
    name: 134,
    digits: 314,
    mark: <Rect x={100} y={90} width={68} height={4} fill={PLATE_COLORS.red} />,
  },
};

const PlateFace: FC<Attrs & { emirate: Emirate }> = ({
  emirate,
  plateCode = '',
  digits = '',
}) => {
  const design = DESIGNS[emirate];
  const { en } = EMIRATE_NAMES[emirate];
  const ar = JOINED_NAMES[emirate];
  return (
    <>
      {design.mark}
      <Lettering
        text={plateCode}
        x={design.code}
        size={plateCode.length > 1 ? 52 : 64}
        fill={design.codeFill}
      />
      <Lettering
        text={ar}
        x={design.name}
        y={48}
        size={Math.min(30, 190 / ar.length)}
        fill={design.nameFill}
      />
      <Lettering
        text={en.toUpperCase()}
        x={design.name}
        y={79}
        size={Math.min(22, 150 / en.length)}
        fill={design.nameFill}
      />
      <Lettering text={digits} x={design.digits} size={78} />
    </>
  );
};

/** The two-line shape, whose digits stay legible in a small square. */
const ShortPlate: FC<Attrs & { emirate?: Emirate }> = ({
  emirate,
  plateCode = '',
  digits = '',
}) => {
  const number = collectableDigits(digits);
  const { nameFill, codeFill } = emirate
    ? DESIGNS[emirate]
    : { nameFill: undefined, codeFill: undefined };
  return (
    <>
      {codeFill ? (
        <Path d="M16 4h58v56H4V16A12 12 0 0 1 16 4Z" fill={PLATE_COLORS.red} />
      ) : null}
      {emirate ? (
        <>
          <Lettering text={plateCode} x={39} y={47} size={42} fill={codeFill} />
          <Lettering
            text={JOINED_NAMES[emirate]}
            x={plateCode ? 154 : SHORT.width / 2}
            y={42}
            size={28}
            fill={nameFill}
          />
        </>
      ) : (
        <Lettering
          text={digits.slice(0, -number.length)}
          x={SHORT.width / 2}
          y={52}
          size={38}
          fill={COLORS.action}
        />
      )}
      <Lettering
        text={number}
        x={SHORT.width / 2}
        y={emirate ? 126 : 114}
        size={Math.min(70, 350 / number.length)}
        fill={emirate ? undefined : COLORS.text}
      />
    </>
  );
};

const LongPlate: FC<Attrs & { emirate?: Emirate }> = ({ emirate, ...attrs }) =>
  emirate ? (
    <PlateFace {...attrs} emirate={emirate} />
  ) : (
    <Lettering
      text={leftToRight(groupedMobile(attrs.digits ?? ''))}
      x={LONG.width / 2}
      size={52}
      fill={COLORS.text}
    />
  );

/** A plate in its emirate's style, or a mobile number. It is never mirrored. */
export const Plate = memo<{ attrs: Attrs; short?: boolean }>(
  ({ attrs, short }) => {
    const emirate = EMIRATES.find(id => id === attrs.plateEmirate);
    const face =
      attrs.plateType === 'classic'
        ? PLATE_COLORS.classicFace
        : PLATE_COLORS.face;
    const [{ width, height }, Face] = short
      ? [SHORT, ShortPlate]
      : [LONG, LongPlate];
    return (
      <View aria-hidden style={[styles.plate, { aspectRatio: width / height }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Rect
            x={2}
            y={2}
            width={width - 4}
            height={height - 4}
            rx={14}
            fill={emirate ? face : COLORS.page}
            stroke={emirate ? PLATE_COLORS.ink : COLORS.action}
            strokeWidth={4}
          />
          <Face {...attrs} emirate={emirate} />
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({ plate: { width: '86%', maxWidth: 320 } });
