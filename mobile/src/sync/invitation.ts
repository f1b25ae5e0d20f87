/** What the QR code holds. It is no link, so a camera app has nowhere to send it. */
import * as z from 'zod/mini';
import { isLoopback } from './address';

const invitationSchema = z.object({ syncCode: z.string(), server: z.optional(z.string()) });

/** As if typed: the form that it fills checks both. */
export type Invitation = z.infer<typeof invitationSchema>;

export function writeInvitation(words: readonly string[], address: string): string {
  const server = isLoopback(address) ? undefined : address;
  return JSON.stringify({ syncCode: words.join(' '), server } satisfies Invitation);
}

export function readInvitation(scanned: string): Invitation | undefined {
  try {
    return invitationSchema.parse(JSON.parse(scanned));
  } catch {
    return undefined;
  }
}
