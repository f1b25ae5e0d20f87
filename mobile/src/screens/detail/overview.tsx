import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card, Panel } from '@/components/card';
import { showOverlay } from '@/components/overlay';
import { Section } from '@/components/section';
import { Column, flex, Line } from '@/components/stack';
import { Text } from '@/components/text';
import { byUrgency, goalProgress } from '@/domain/goals';
import { hasRecords } from '@/domain/records';
import { hasWorkingWeights } from '@/domain/working-weight';
import { GoalRow } from '@/screens/goals/goal-row';
import { GoalSheet } from '@/screens/goals/goal-sheet';
import { PlanSessionButton } from '@/screens/plan/plan-session-button';
import { WorkingWeightsRow } from '@/screens/weights/working-weights-row';
import type { MovementLog } from '@/store/movement-index';
import { BestSets } from './best-sets';
import { CompanionRow } from './companion-row';
import { HistoryChart } from './history-chart';
import { RecordPanel } from './record-panel';

/** Everything on Detail above the history. */
export function Overview({ log }: { log: MovementLog }): ReactElement {
  const { movement } = log;
  const goals = log.goals.map((goal) => goalProgress(log, goal)).sort(byUrgency);
  const target = goals[0]?.target;
  const isLift = movement.category === 'lift';
  const hasLoads = hasWorkingWeights(movement);
  return (
    <Column>
      <RecordPanel log={log} />
      {movement.description !== undefined && (
        <Panel>
          <Text>{movement.description}</Text>
        </Panel>
      )}
      <Line>
        {hasLoads && <PlanSessionButton movementId={movement.id} />}
        {hasRecords(movement) && (
          <Button
            preset="inline"
            label="Set Goal"
            onPress={() => showOverlay(<GoalSheet log={log} />)}
            style={flex.grow}
          />
        )}
      </Line>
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
    </Column>
  );
}
