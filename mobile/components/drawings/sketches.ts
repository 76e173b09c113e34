import { clinicShelves } from './clinic-shelves';
import { equipmentShelves } from './equipment-shelves';
import { groups } from './groups';
import { labShelves } from './lab-shelves';
import type { Sketch } from './shapes';
import { things } from './things';
import { treatmentShelves } from './treatment-shelves';

export const SKETCHES = new Map<string, Sketch>(
  Object.entries({
    ...groups,
    ...clinicShelves,
    ...treatmentShelves,
    ...labShelves,
    ...equipmentShelves,
    ...things,
  }),
);
