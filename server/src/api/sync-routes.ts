import { calls } from '@lifting/protocol';
import { Hono, type Context } from 'hono';
import type { Limits } from '../limits';
import { Refusal } from '../refusal';
import type { Vaults } from '../vaults';
import { HourlyLimit } from './hourly-limit';
import { bearerToken, limitBody, readBody } from './read-request';

export interface RouteOptions {
  limits: Limits;
  now: () => number;
  addressOf: (c: Context) => string;
}

export function syncRoutes(vaults: Vaults, { limits, now, addressOf }: RouteOptions): Hono {
  const newVaults = new HourlyLimit(limits.newVaultsPerHour, now);
  const failedTokens = new HourlyLimit(limits.failedTokensPerHour, now);
  const withinSize = limitBody(limits.requestBytes);

  return new Hono()
    .post(calls.token.path, withinSize, async (c) => {
      const request = await readBody(c, calls.token.request);
      const address = addressOf(c);
      // Apart, so that a device which kept asking for a lost vault can still make it again.
      const wait = (request.create ? newVaults : failedTokens).secondsToWait(address);
      if (wait > 0) {
        c.header('Retry-After', String(wait));
        throw new Refusal('rate_limited', `Too many attempts from this address. Wait ${wait} s.`);
      }
      if (request.create) newVaults.count(address);

      try {
        return c.json(await vaults.issueToken(request));
      } catch (error) {
        if (error instanceof Refusal && error.code === 'unknown_vault') failedTokens.count(address);
        throw error;
      }
    })
    .post(calls.pull.path, withinSize, async (c) =>
      c.json(await vaults.pull(bearerToken(c), await readBody(c, calls.pull.request))),
    )
    .post(calls.push.path, withinSize, async (c) =>
      c.json(await vaults.push(bearerToken(c), await readBody(c, calls.push.request))),
    )
    .post(calls.erase.path, withinSize, async (c) =>
      c.json(await vaults.erase(bearerToken(c), await readBody(c, calls.erase.request))),
    );
}
