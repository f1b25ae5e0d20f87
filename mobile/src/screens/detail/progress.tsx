import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { byUrgency, goalProgress } from '@/domain/goals';
import { hasWorkingWeights } from '@/domain/working-weight';
import { GoalRow } from '@/screens/goals/goal-row';
import { WorkingWeightsRow } from '@/screens/weights/working-weights-row';
import type { MovementLog } from '@/store/movement-index';
import { BestSets } from './best-sets';
import { CompanionRow } from './companion-row';
import { HistoryChart } from './history-chart';

/** The middle of Detail, from the goals down to the history's heading. */
export function Progress({ log }: { log: MovementLog }): ReactElement {
  const { movement } = log;
  const goals = log.goals.map((goal) => goalProgress(log, goal)).sort(byUrgency);
  const target = goals[0]?.target;
  const isLift = movement.category === 'lift';
  const hasLoads = hasWorkingWeights(movement);
  return (
    <>
      {goals.length > 0 && (
        <Card>
          {goals.map((progress) => (
            <GoalRow key={progress.goal.id} log={log} progress={progress} />
          ))}
        </Card>
      )}
      <HistoryChart log={log} goal={target} />
      <BestSets log={log} />
      {(isLift || hasLoads) && (
        <Card>
          {hasLoads && <WorkingWeightsRow movementId={movement.id} />}
          {isLift && <CompanionRow log={log} goal={target} />}
        </Card>
      )}
      {log.results.length > 0 && <Section title="History" />}
    </>
  );
}
