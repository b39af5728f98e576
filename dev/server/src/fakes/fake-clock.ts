import type { Instant } from '@business-travel/domain/time';

/** Follows the system clock until `setTime` stops it. It implements the server's and the app's `Clock`. */
export class FakeClock {
  private fixedTime: Instant | null = null;

  now(): Instant {
    return this.fixedTime ?? Date.now();
  }

  setTime(time: Instant | string): void {
    this.fixedTime = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.setTime(this.now() + durationMs);
  }

  followSystemTime(): void {
    this.fixedTime = null;
  }
}
