import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';

/**
 * Who a request counts against. Each trusted proxy appends its caller to X-Forwarded-For; whatever stands
 * before their entries is the client's own claim.
 */
export function clientAddress(
  peer: string,
  forwardedFor: string | undefined,
  trustedProxies: number,
): string {
  const hops = [...(forwardedFor?.split(',') ?? []), peer];
  const forwarded = hops.at(-1 - trustedProxies)?.trim() ?? '';
  const client = isIP(forwarded) ? forwarded : peer;
  if (!ipaddr.isValid(client)) return client;

  // One IPv6 subscriber holds a whole /64.
  const address = ipaddr.process(client);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
