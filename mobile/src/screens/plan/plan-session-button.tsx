import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { flex } from '@/components/stack';
import { useAccess } from '@/hooks/use-access';

export function planSessionFor(movementId: string): void {
  router.navigate({ pathname: '/plan', params: { movementId } });
}

/** For a lift's Detail. */
export function PlanSessionButton({ movementId }: { movementId: string }): ReactElement {
  const { isPaid } = useAccess();
  return (
    <Button
      preset="inline"
      label="Plan Session"
      icon={isPaid ? undefined : 'lock'}
      onPress={() => planSessionFor(movementId)}
      style={flex.grow}
    />
  );
}
