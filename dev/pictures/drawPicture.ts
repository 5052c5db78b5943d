import { seededRandom } from '../demo/adverts/random';
import { carOf, PAINTS } from './cars/car';
import { PROFILES } from './cars/profiles';
import { CAR_VIEWS } from './cars/views';
import { PROPERTY_VIEWS } from './propertyViews';
import { roomOf } from './rooms/shell';
import { sceneOf } from './scenery/light';
import { placed, svgFile, WIDTH } from './svg';

const NAME = /^([a-z]+)-(?:(furnished|bare)|([a-z]+)-([a-z]+))-(\d{1,5})$/;

const isKeyOf = <Table extends object>(
  table: Table,
  key: PropertyKey | undefined,
): key is keyof Table => key !== undefined && Object.hasOwn(table, key);

/** The SVG for a name like `left-sedan-red-7` or `kitchen-bare-7`, else null. */
export const drawPicture = (name: string): string | null => {
  const [, view, furnishing, build, colour, seed] = NAME.exec(name) ?? [];
  const scene = sceneOf(seededRandom(Number(seed)));
  if (furnishing && isKeyOf(PROPERTY_VIEWS, view)) {
    return svgFile(() => {
      const art = PROPERTY_VIEWS[view](
        roomOf(scene, furnishing === 'furnished'),
      );
      return scene.random.chance(0.5) ? art : placed(WIDTH, 0, art, -1);
    });
  }
  if (
    isKeyOf(CAR_VIEWS, view) &&
    isKeyOf(PROFILES, build) &&
    isKeyOf(PAINTS, colour)
  ) {
    return svgFile(() => CAR_VIEWS[view](carOf(build, colour, scene), scene));
  }
  return null;
};
