import { router } from 'expo-router';

export const movementPath = (movementId: string): `/movement/${string}` =>
  `/movement/${encodeURIComponent(movementId)}`;

/** `navigate`, not `push`: a double tap opens one screen. */
export function openMovement(movementId: string): void {
  router.navigate(movementPath(movementId));
}
