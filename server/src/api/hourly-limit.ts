const hourMs = 3_600_000;
/** Past this many addresses the oldest is forgotten, so a flood of them cannot use up the memory. */
const maxAddresses = 100_000;

/** Counts events per address, for an hour from the first. It lives in memory, so that no address is stored. */
export class HourlyLimit {
  /** In order of `endsAt`. */
  private readonly windows = new Map<string, { count: number; endsAt: number }>();

  constructor(
    private readonly allowed: number,
    private readonly now: () => number,
  ) {}

  /** 0 while the address is within its allowance. */
  secondsToWait(address: string): number {
    const window = this.windows.get(address);
    if (!window || window.count < this.allowed) return 0;
    return Math.max(0, Math.ceil((window.endsAt - this.now()) / 1000));
  }

  count(address: string): void {
    const now = this.now();
    for (const [oldest, { endsAt }] of this.windows) {
      if (endsAt > now && this.windows.size < maxAddresses) break;
      this.windows.delete(oldest);
    }
    const { count, endsAt } = this.windows.get(address) ?? { count: 0, endsAt: now + hourMs };
    this.windows.set(address, { count: count + 1, endsAt });
  }
}
