/** A ramp from the empty bar to the first work set, in weights that can be loaded. */
import type { LiftSetup } from './equipment';
import type { PlanRow } from './plan';
import { workingLoad } from './working-weight';

interface Candidate {
  percent: number;
  lifted: number;
  plateCount: number;
}

/** Shares of the first work set. No step is a single, so a warm-up can never become a PR. */
const RAMP = [
  { share: 0.45, reps: 5 },
  { share: 0.65, reps: 3 },
  { share: 0.85, reps: 2 },
];
const EMPTY_BAR_REPS = 10;
/** One plate fewer to handle is worth missing a step by this share: 60 kg beats 57.5. */
const PLATE_COST = 0.04;
/** A step nearer than this share to the one before adds nothing. */
const SMALLEST_JUMP = 0.1;

function leastBy<T>(items: readonly T[], cost: (item: T) => number): T | undefined {
  return [...items].sort((a, b) => cost(a) - cost(b))[0];
}

/** Empty when nothing lighter than the work set can be loaded. */
export function warmUpRows(max: number, workPercent: number, setup: LiftSetup): PlanRow[] {
  const work = workingLoad(max, workPercent, setup);
  if (!work.ok) return [];
  const top = work.value.lifted;

  const candidates: Candidate[] = [];
  for (let percent = 1; percent < workPercent; percent++) {
    const load = workingLoad(max, percent, setup);
    if (!load.ok || load.value.lifted >= top) break;
    candidates.push({
      percent,
      lifted: load.value.lifted,
      plateCount: load.value.loading?.perSide.length ?? 0,
    });
  }
  // Several percentages can come to one weight. The sort is stable, so the truest of them wins each tie below.
  const drift = ({ percent, lifted }: Candidate): number => Math.abs((max * percent) / 100 - lifted);
  candidates.sort((a, b) => drift(a) - drift(b));

  const rows: PlanRow[] = [];
  let last = 0;
  const add = (step: Candidate | undefined, reps: number): void => {
    if (!step || (rows.length > 0 && step.lifted - last < top * SMALLEST_JUMP)) return;
    rows.push({ sets: 1, reps, percent: step.percent, isWarmUp: true });
    last = step.lifted;
  };
  if (setup.barbell)
    add(
      leastBy(candidates, ({ lifted }) => lifted),
      EMPTY_BAR_REPS,
    );
  for (const { share, reps } of RAMP) {
    add(
      leastBy(
        candidates,
        ({ lifted, plateCount }) => Math.abs(lifted / top - share) + plateCount * PLATE_COST,
      ),
      reps,
    );
  }
  return rows;
}
