import { plot, shopFront, sitePlan, warehouse } from './buildings/commercial';
import { townhouses, villa } from './buildings/houses';
import { marinaTowers, midRise, officeTowers } from './buildings/towers';
import { balcony, bedroom, kitchen, livingRoom } from './rooms/homes';
import type { Room } from './rooms/shell';
import { officeFloor, shopFloor, storageHall } from './rooms/workplaces';
import { mountainPass } from './scenery/places';
import type { Art } from './svg';

export const PROPERTY_VIEWS = {
  towers: marinaTowers,
  midrise: midRise,
  offices: officeTowers,
  villa,
  townhouses,
  shop: shopFront,
  warehouse,
  plot,
  plan: sitePlan,
  road: mountainPass,
  living: livingRoom,
  bedroom,
  kitchen,
  balcony,
  desks: officeFloor,
  counter: shopFloor,
  racks: storageHall,
} satisfies Record<string, (room: Room) => Art>;

export type PropertyView = keyof typeof PROPERTY_VIEWS;
