/** What may be typed for a bar, collars, a rounding step and a plate. */
import type { Equipment } from './equipment';
import { checked, readNumber, type NumberRule, type Parsed } from './typing';
import type { LoadUnit } from './units';

export type Measure = 'bar' | 'collars' | 'step';

export const MAX_PAIRS = 50;
const MAX_SIZES = 20;

const heaviestPart: Record<LoadUnit, number> = { kg: 100, lb: 220 };

const measureRules: Record<Measure, Pick<NumberRule, 'label' | 'min'>> = {
  bar: { label: 'Bar weight' },
  collars: { label: 'Collars', min: 0 },
  step: { label: 'Rounding step' },
};

function readOnGrid(typed: string, rule: NumberRule, marksPerUnit: number): Parsed<number> {
  const parsed = readNumber(typed, rule);
  if (!parsed.ok) return parsed;
  const isOnGrid = Math.round(parsed.value * marksPerUnit) / marksPerUnit === parsed.value;
  return checked(
    parsed.value,
    isOnGrid ? undefined : `Round the ${rule.label.toLowerCase()} to two decimals`,
  );
}

export function readMeasure(measure: Measure, typed: string, unit: LoadUnit): Parsed<number> {
  const rule = { ...measureRules[measure], max: heaviestPart[unit], unit };
  return readOnGrid(typed.trim() || (rule.min === 0 ? '0' : ''), rule, 100);
}

/** A pair must come to whole hundredths, which lets in 0.125 and keeps the solver's table small. */
export function readNewPlate(typed: string, { unit, plates }: Equipment): Parsed<number> {
  if (plates.length >= MAX_SIZES) {
    return { ok: false, error: `There can be ${MAX_SIZES} plate sizes. Remove one first` };
  }
  const parsed = readOnGrid(typed, { label: 'Plate weight', max: heaviestPart[unit], unit }, 200);
  const isListed = parsed.ok && plates.some(({ weight }) => weight === parsed.value);
  return isListed ? { ok: false, error: `${parsed.value} ${unit} is already in the list` } : parsed;
}
