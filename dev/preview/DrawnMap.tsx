import { type FC, type MouseEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type Coordinates,
  EMIRATE_CENTRES,
  EMIRATE_NAMES,
  EMIRATES,
} from '../../domain/catalog/emirates';
import { COLORS } from '../../src/constants/theme';
import { FONTS } from '../../src/constants/typography';
import type { PinMapProps } from '../../src/device/device';
import { MAIN_ROADS, NEIGHBOURS, UAE_OUTLINE } from '../pictures/uaeMap';

const WHOLE_COUNTRY = { lat: 24.5, lng: 54.1 };
const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  background: '#0B1B2E',
} as const;
const ZOOM_BUTTON = {
  position: 'absolute',
  top: 8,
  right: 8,
  width: 44,
  height: 44,
  border: 0,
  borderRadius: 22,
  fontSize: 22,
  color: COLORS.text,
  background: COLORS.page,
} as const;

/** A map of the UAE that needs no tiles. */
export const DrawnMap: FC<PinMapProps> = ({
  centre,
  pin,
  label,
  onPin,
  style,
}) => {
  const [whole, setWhole] = useState(false);
  const middle = whole ? WHOLE_COUNTRY : centre;
  const scale = whole ? 66 : 380;
  const locale = document.documentElement.lang === 'ar' ? 'ar' : 'en';

  const project = ({ lat, lng }: Coordinates): string =>
    `${(lng - middle.lng) * scale},${(middle.lat - lat) * scale}`;
  const path = (
    lines: readonly (readonly (readonly [number, number])[])[],
  ): string =>
    lines
      .map(
        line => `M${line.map(([lng, lat]) => project({ lat, lng })).join('L')}`,
      )
      .join('');
  const place = ({
    currentTarget,
    clientX,
    clientY,
  }: MouseEvent<SVGSVGElement>): void => {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(
      currentTarget.getScreenCTM()?.inverse(),
    );
    onPin?.({ lat: middle.lat - y / scale, lng: middle.lng + x / scale });
  };

  return (
    <View style={[styles.frame, style]}>
      <svg
        role="img"
        aria-label={label}
        viewBox="-180 -140 360 280"
        preserveAspectRatio="xMidYMid slice"
        style={FILL}
        onClick={place}
      >
        <path d={path(NEIGHBOURS)} fill="#14161C" />
        <path d={path(UAE_OUTLINE)} fill="#222632" stroke="#39405A" />
        <path
          d={path(MAIN_ROADS)}
          fill="none"
          stroke="#4A5168"
          strokeWidth={1.5}
        />
        {EMIRATES.map(emirate => (
          <text
            key={emirate}
            transform={`translate(${project(EMIRATE_CENTRES[emirate])})`}
            y={14}
            textAnchor="middle"
            fontSize={whole ? 7 : 11}
            fontFamily={FONTS.arabic.strong}
            fill={COLORS.text}
          >
            {EMIRATE_NAMES[emirate][locale]}
          </text>
        ))}
        {pin ? (
          <g transform={`translate(${project(pin)})`}>
            <path
              d="M0 0C-5-9-12-14-12-22a12 12 0 0 1 24 0C12-14 5-9 0 0Z"
              fill={COLORS.action}
            />
            <circle cy={-22} r={4.5} fill={COLORS.page} />
          </g>
        ) : null}
      </svg>
      {onPin ? (
        <button
          type="button"
          style={ZOOM_BUTTON}
          onClick={() => setWhole(!whole)}
        >
          {whole ? '+' : '−'}
        </button>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
