import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Panel } from '@/components/card';
import { showOverlay } from '@/components/overlay';
import { flex, Line } from '@/components/stack';
import { Text } from '@/components/text';
import { hasRecords } from '@/domain/records';
import { hasWorkingWeights } from '@/domain/working-weight';
import { GoalSheet } from '@/screens/goals/goal-sheet';
import { PlanSessionButton } from '@/screens/plan/plan-session-button';
import type { MovementLog } from '@/store/movement-index';
import { RecordPanel } from './record-panel';

/** The top of Detail: the record, and what can be done from it. */
export function Overview({ log }: { log: MovementLog }): ReactElement {
  const { movement } = log;
  return (
    <>
      <RecordPanel log={log} />
      {movement.description !== undefined && (
        <Panel>
          <Text>{movement.description}</Text>
        </Panel>
      )}
      <Line isSpread>
        {hasWorkingWeights(movement) && <PlanSessionButton movementId={movement.id} />}
        {hasRecords(movement) && (
          <Button
            preset="inline"
            label="Set Goal"
            onPress={() => showOverlay(<GoalSheet log={log} />)}
            style={flex.grow}
          />
        )}
      </Line>
    </>
  );
}
