import { californianCafe } from './californian-cafe';
import { germanWarehouse } from './german-warehouse';
import { turkishFactory } from './turkish-factory';

export const EXAMPLE_WORKPLACES = {
  'Turkish factory': turkishFactory,
  'Californian café': californianCafe,
  'German warehouse': germanWarehouse,
};

export type WorkplaceName = keyof typeof EXAMPLE_WORKPLACES;
