/** A percentage plan for one lift. */
import type { Stamped } from './stamped';
import type { LoadUnit } from './units';

export interface Plan extends Stamped<'plan'> {
  movementId: string;
  oneRmSource: 'record' | 'estimate' | 'manual';
  oneRm: number;
  unit: LoadUnit;
  rows: { sets: number; reps: number; percent: number }[];
}
