import { limits } from '@lifting/protocol';

export interface Limits {
  requestBytes: number;
  vaultBytes: number;
  tokensPerVault: number;
  /** Per address, as is the next. */
  newVaultsPerHour: number;
  failedTokensPerHour: number;
}

export const defaultLimits: Limits = {
  requestBytes: limits.requestBytes,
  vaultBytes: 256_000_000,
  tokensPerVault: 20,
  newVaultsPerHour: 20,
  failedTokensPerHour: 60,
};
