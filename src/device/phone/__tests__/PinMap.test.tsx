import { fireEvent, render, screen } from '@testing-library/react-native';
import { PinMap } from '../PinMap';

const DUBAI = { lat: 25.2, lng: 55.27 };
const AJMAN = { lat: 25.4, lng: 55.51 };
const AT_AJMAN = { latitude: 25.4, longitude: 55.51 };

const drawn = type => screen.UNSAFE_queryByType(type);

test('without onPin it is a still Google map that lets touches through', () => {
  render(<PinMap centre={DUBAI} pin={AJMAN} label="Map" />);

  expect(drawn('MapView').props).toMatchObject({
    provider: 'google',
    liteMode: true,
  });
  expect(drawn('Marker').props).toMatchObject({
    coordinate: AT_AJMAN,
    draggable: false,
  });
  expect(screen.getByLabelText('Map')).toHaveStyle({ pointerEvents: 'none' });
});

test.each([
  ['press', 'MapView'],
  ['poiClick', 'MapView'],
  ['dragEnd', 'Marker'],
])('%s on the %s places the pin', (event, target) => {
  const onPin = jest.fn();
  render(<PinMap centre={DUBAI} pin={DUBAI} label="Map" onPin={onPin} />);

  fireEvent(drawn(target), event, { nativeEvent: { coordinate: AT_AJMAN } });

  expect(onPin).toHaveBeenCalledWith(AJMAN);
  expect(drawn('MapView').props.liteMode).toBe(false);
});

test('follows its centre, and has no marker until there is a pin', () => {
  render(<PinMap centre={DUBAI} pin={null} label="Map" />);
  screen.rerender(<PinMap centre={AJMAN} pin={null} label="Map" />);

  expect(drawn('MapView').props.region).toMatchObject(AT_AJMAN);
  expect(drawn('Marker')).toBeNull();
});
