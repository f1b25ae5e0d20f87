/** Opens the services once for the life of the process, however often React mounts: the store must have one writer. */
import { create } from 'zustand';
import { createServices, type Services } from '@/services';

type Launch =
  | { stage: 'idle' | 'opening' | 'taken-over' }
  | { stage: 'open'; services: Services }
  | { stage: 'failed'; error: unknown };

export const useLaunch = create<Launch>(() => ({ stage: 'idle' }));

const enter = (launch: Launch): void => useLaunch.setState(launch, true);

export async function launch({ acceptsLoss = false } = {}): Promise<void> {
  const { stage } = useLaunch.getState();
  if (stage !== 'idle' && stage !== 'failed') return;
  enter({ stage: 'opening' });
  try {
    const services = await createServices({ acceptsLoss, onTakenOver: () => enter({ stage: 'taken-over' }) });
    if (useLaunch.getState().stage === 'opening') enter({ stage: 'open', services });
  } catch (error) {
    enter({ stage: 'failed', error });
  }
}
