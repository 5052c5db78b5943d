import type { Attrs } from '../../domain/listing/fields';
import type { ListingFacts } from '../../domain/listing/listing';
import { type Random, seededRandom } from '../demo/adverts/random';
import type { Build } from './cars/profiles';
import type { CarView } from './cars/views';
import type { PropertyView } from './propertyViews';

const BOXY_MODELS =
  /wrangler|g-class|defender|jimny|bronco|fj-cruiser|jetour-t2/;
const SUPERCAR_MAKES = /ferrari|lamborghini|mclaren/;

const buildOf = ({
  body = 'other',
  carClass,
  make = '',
  model = '',
}: Attrs): Build => {
  if (body === 'suv') {
    const rounded = carClass === 'offRoad' ? 'offroader' : 'crossover';
    return BOXY_MODELS.test(model) ? 'boxy' : rounded;
  }
  if (body === 'coupe' && SUPERCAR_MAKES.test(make)) {
    return 'supercar';
  }
  return body === 'other' ? 'sedan' : body;
};

const carPictures = (attrs: Attrs, random: Random): string[] => {
  const side = random.pick<CarView>(['left', 'right']);
  // The front view has a roof.
  const outside: CarView[] =
    attrs.body === 'convertible' ? [side] : [side, 'front'];
  const views: CarView[] = [
    ...(random.chance(0.2) ? outside.reverse() : outside),
    'dashboard',
    'wheel',
  ];
  return views.map(
    view => `${view}-${buildOf(attrs)}-${attrs.colour ?? 'white'}`,
  );
};

interface Album {
  /** Any of these may come first; a repeat makes it likelier. */
  covers: PropertyView[];
  furnishedCovers?: PropertyView[];
  views: PropertyView[];
}

const ROOMS: PropertyView[] = ['living', 'bedroom', 'kitchen'];
const FLAT: Album = {
  covers: ['towers', 'towers', 'towers', 'midrise', 'kitchen', 'balcony'],
  furnishedCovers: ['towers', 'living', 'living', 'bedroom', 'balcony'],
  views: [...ROOMS, 'balcony'],
};
const TERRACE: Album = { covers: ['townhouses'], views: ROOMS };
const OFFICE: Album = {
  covers: ['offices', 'desks'],
  views: ['offices', 'desks', 'kitchen'],
};

const ALBUMS: Record<NonNullable<Attrs['propertyType']>, Album> = {
  apartment: FLAT,
  penthouse: FLAT,
  hotelApartment: FLAT,
  villa: { covers: ['villa'], views: ROOMS },
  townhouse: TERRACE,
  compound: TERRACE,
  building: { covers: ['midrise'], views: ROOMS },
  floor: OFFICE,
  office: OFFICE,
  shop: { covers: ['shop'], views: ['counter', 'midrise'] },
  warehouse: { covers: ['warehouse'], views: ['racks', 'road'] },
  land: { covers: ['plot'], views: ['plan', 'road'] },
};

const propertyPictures = (
  { propertyType = 'apartment', furnishing = 'unfurnished' }: Attrs,
  random: Random,
): string[] => {
  const { covers, furnishedCovers = covers, views } = ALBUMS[propertyType];
  const furnished = furnishing !== 'unfurnished';
  const cover = random.pick(furnished ? furnishedCovers : covers);
  return [...new Set([cover, ...views])].map(
    view => `${view}-${furnished ? 'furnished' : 'bare'}`,
  );
};

/** Names a listing's pictures, cover first. Give each listing its own seed. */
export const picturesFor = (
  { category, attrs }: ListingFacts,
  seed: number,
): string[] => {
  if (category === 'number') {
    return [];
  }
  const random = seededRandom(seed);
  const sceneSeed = random.integer(0, 99_999);
  const subjects = category === 'car' ? carPictures : propertyPictures;
  return subjects(attrs, random).map(subject => `${subject}-${sceneSeed}`);
};
