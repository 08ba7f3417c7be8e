/** Runs writes in order. A write that fails stays queued, with all later ones, for the next try. */
export class WriteQueue {
  private readonly pendingWrites: (() => void)[] = [];
  private isFailing = false;

  /** `onFailure` is not called again until the queue has been emptied. */
  constructor(private readonly onFailure: (error: unknown) => void) {}

  get hasPendingWrites(): boolean {
    return this.pendingWrites.length > 0;
  }

  /** `write` must be atomic, because it runs again after a failure. */
  push(write: () => void): void {
    this.pendingWrites.push(write);
    this.flush();
  }

  flush(): void {
    let completedCount = 0;
    try {
      for (const write of this.pendingWrites) {
        write();
        completedCount += 1;
      }
    } catch (error) {
      if (!this.isFailing) this.onFailure(error);
    }
    this.pendingWrites.splice(0, completedCount);
    this.isFailing = this.hasPendingWrites;
  }
}
