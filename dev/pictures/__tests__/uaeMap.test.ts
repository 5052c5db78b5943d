import { EMIRATE_CENTRES } from '../../../domain/catalog/emirates';
import { demoAdverts } from '../../demo/adverts';
import { UAE_OUTLINE } from '../uaeMap';

const isOnLand = ({ lat, lng }) =>
  UAE_OUTLINE.some(polygon => {
    const edgesToTheEast = polygon.filter(([x1, y1], index) => {
      const [x2, y2] = polygon.at(index - 1);
      return (
        y1 > lat !== y2 > lat && lng < x1 + ((x2 - x1) * (lat - y1)) / (y2 - y1)
      );
    });
    return edgesToTheEast.length % 2 === 1;
  });

test("every emirate's centre and every demo pin is on land", () => {
  const pins = [
    ...Object.values(EMIRATE_CENTRES),
    ...demoAdverts(4000, 1, Date.UTC(2027, 0, 8)),
  ];
  expect(pins.filter(pin => !isOnLand(pin))).toEqual([]);
});

test('the Gulf and Oman are outside the outline', () => {
  expect(isOnLand({ lat: 25.3, lng: 55 })).toBe(false);
  expect(isOnLand({ lat: 24.35, lng: 56.7 })).toBe(false);
});
