import { useRef, useState } from 'react';
import type { Failure } from '@/sync/failure';
import type { Outcome } from '@/sync/sync';

interface Request {
  isBusy: boolean;
  failure: Failure | undefined;
  clearFailure: () => void;
  /** Does nothing while an earlier one is out. */
  send: (action: () => Outcome, onSuccess: () => void) => void;
}

/** For a form that stays open until the server has answered. */
export function useRequest(): Request {
  const [state, setState] = useState<{ isBusy: boolean; failure?: Failure }>({ isBusy: false });
  const isOut = useRef(false);
  return {
    isBusy: state.isBusy,
    failure: state.failure,
    clearFailure: () => setState(({ isBusy }) => ({ isBusy })),
    send: (action, onSuccess) => {
      if (isOut.current) return;
      isOut.current = true;
      setState({ isBusy: true });
      void action().then((failure) => {
        isOut.current = false;
        setState({ isBusy: false, failure });
        if (!failure) onSuccess();
      });
    },
  };
}
