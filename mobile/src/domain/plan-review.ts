/** Reads the Plan Session form as it is typed: each row's weight, each fault, and the plan once there is none. */
import type { LiftSetup } from './equipment';
import { repsLimit } from './limits';
import { MAX_NAME_LENGTH, tidyName } from './names';
import { readMax } from './one-rep-max';
import { trainingMax, type PlanRow, type PlanValues } from './plan';
import type { PlanDraft, RowDraft, RowField } from './plan-draft';
import {
  checked,
  lengthError,
  readForm,
  readNumber,
  type FieldErrors,
  type NumberRule,
  type Parsed,
} from './typing';
import { warmUpRows } from './warm-up';
import { percentLimit, workingLoad, type WorkingLoad } from './working-weight';

export interface RowReview {
  draft: RowDraft;
  row?: PlanRow;
  load?: WorkingLoad;
  errors: FieldErrors<RowField>;
}

export interface LoadedRow {
  row: PlanRow;
  load: WorkingLoad;
}

/** A plan with no fault in it, and what each row comes to on today's equipment. */
export interface ReadyPlan {
  values: PlanValues;
  setup: LiftSetup;
  rows: LoadedRow[];
}

export interface PlanReview {
  /** What the rows are percentages of. */
  base?: number;
  rows: RowReview[];
  errors: FieldErrors<'name' | 'oneRm' | 'trainingMaxPercent' | 'rows'>;
  ready?: ReadyPlan;
}

const MAX_SETS = 100;

const setsLimit: NumberRule = { label: 'Sets', min: 1, max: MAX_SETS, isWhole: true };
const trainingMaxLimit: NumberRule = { label: 'Training max', min: 50, max: 100, unit: '%' };

export const readTrainingMax = (typed: string): Parsed<number> =>
  readNumber(typed.trim() || '100', trainingMaxLimit);

export function readPlanName(typed: string): Parsed<string | undefined> {
  const name = tidyName(typed);
  return checked(name || undefined, lengthError(name, 'A name', MAX_NAME_LENGTH));
}

function reviewRow(draft: RowDraft, base: number | undefined, setup: LiftSetup): RowReview {
  const { draftKey, ...fields } = draft;
  const percent = readNumber(draft.percent, percentLimit);
  const load = percent.ok && base !== undefined ? workingLoad(base, percent.value, setup) : undefined;
  const form = readForm<Record<RowField, number>>({
    sets: readNumber(draft.sets, setsLimit),
    reps: readNumber(draft.reps, repsLimit),
    percent: load?.ok === false ? load : percent,
  });
  return {
    draft,
    load: load?.ok ? load.value : undefined,
    ...(form.ok ? { row: { ...fields, ...form.value }, errors: {} } : { errors: form.errors }),
  };
}

function rowsError(rows: readonly RowReview[]): string | undefined {
  if (rows.length === 0) return 'Add a row, or choose a template';
  const sets = rows.reduce((sum, { row }) => sum + (row?.sets ?? 0), 0);
  return sets > MAX_SETS ? `A plan can have at most ${MAX_SETS} sets` : undefined;
}

export function reviewPlan(draft: PlanDraft, setup: LiftSetup): PlanReview {
  const max = readMax(draft.max);
  const share = readTrainingMax(draft.trainingMaxPercent);
  const base = max.ok && share.ok ? trainingMax(max.value, share.value) : undefined;
  const rows = draft.rows.map((row) => reviewRow(row, base, setup));
  const loaded = rows.flatMap(({ row, load }) => (row && load ? [{ row, load }] : []));
  const form = readForm({
    name: readPlanName(draft.name),
    oneRm: max,
    trainingMaxPercent: share,
    rows: checked(
      loaded.map(({ row }) => row),
      rowsError(rows),
    ),
  });
  if (!form.ok || loaded.length < rows.length) return { base, rows, errors: form.ok ? {} : form.errors };

  const { trainingMaxPercent } = form.value;
  const values: PlanValues = {
    ...form.value,
    oneRmSource: draft.max.source,
    unit: draft.max.unit,
    trainingMaxPercent: trainingMaxPercent === 100 ? undefined : trainingMaxPercent,
  };
  return { base, rows, errors: {}, ready: { values, setup, rows: loaded } };
}

/** The warm-up for the first work set, or why there is none. */
export function planWarmUp({ base, rows }: PlanReview, setup: LiftSetup): Parsed<PlanRow[]> {
  const first = rows.find(({ draft }) => !draft.isWarmUp)?.row;
  if (base === undefined) return { ok: false, error: 'Enter the one-rep max first' };
  if (!first) return { ok: false, error: 'A warm-up needs a work set to lead to' };
  const warmUp = warmUpRows(base, first.percent, setup);
  return checked(warmUp, warmUp.length > 0 ? undefined : 'Nothing lighter than the first set can be loaded');
}

/** Why the plan cannot be saved or started. */
export function firstFault({ errors, rows }: PlanReview): string | undefined {
  const rowFaults = rows.flatMap((row, index) =>
    Object.values(row.errors).map((error) => `Row ${index + 1}: ${error}`),
  );
  return [...Object.values(errors), ...rowFaults][0];
}
