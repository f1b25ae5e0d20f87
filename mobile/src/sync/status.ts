/** What the screens know about sync. */
import type { Code } from './code';
import type { Failure } from './failure';

/** Given only for a sync of more than one page or batch. */
export interface Progress {
  direction: 'up' | 'down';
  fraction: number;
}

export type Activity =
  | { phase: 'off' }
  /** On, with no code. `isCodeLost` where this log has synced before, as on a restored phone. */
  | { phase: 'needs-code'; isCodeLost: boolean }
  | { phase: 'syncing'; progress?: Progress }
  | { phase: 'idle' }
  | { phase: 'paused'; failure: Failure; isRetrying: boolean };

export interface SyncStatus {
  activity: Activity;
  waitingChanges: number;
  syncedAt: number | undefined;
  unreadableBatches: number;
  wasErasedElsewhere: boolean;
  /** Known once sync has been on. */
  code: Code | undefined;
  /** New, and never shown: nobody can have written it down. */
  isCodeUnseen: boolean;
  isChangingCode: boolean;
  address: string | undefined;
}
