import type { MapStyleElement } from 'react-native-maps';

const paint = (
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement => ({ featureType, elementType, stylers: [{ color }] });

/** Google's own dark scheme doesn't apply to lite maps, so both kinds use this. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  paint('all', 'geometry', '#13151B'),
  paint('all', 'labels.text.fill', '#A9AFBD'),
  paint('all', 'labels.text.stroke', '#08090C'),
  paint('landscape.man_made', 'geometry.stroke', '#2B303D'),
  paint('poi.park', 'geometry', '#13241F'),
  paint('road', 'geometry', '#2B303D'),
  paint('road.highway', 'geometry', '#3D4456'),
  paint('water', 'geometry', '#0C2038'),
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];
