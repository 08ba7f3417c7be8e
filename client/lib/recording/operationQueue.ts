import { toWriteError } from "@/lib/errors";

type Operation = () => Promise<void>;

/** Runs asynchronous operations one at a time, in the order of the calls. */
export class OperationQueue {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isFailing = false;

  /** `onUnattendedFailure` is called once per run of consecutive failures. */
  constructor(private readonly onUnattendedFailure: (error: unknown) => void) {}

  /** For what the user asked for: rejects with an error that a screen can show. */
  async run(operation: Operation): Promise<void> {
    try {
      await this.enqueue(operation);
    } catch (error) {
      throw toWriteError(error);
    }
  }

  /** For what no screen awaits: never rejects. */
  async runUnattended(operation: Operation): Promise<void> {
    try {
      await this.enqueue(operation);
      this.isFailing = false;
    } catch (error) {
      if (!this.isFailing) this.onUnattendedFailure(error);
      this.isFailing = true;
    }
  }

  private enqueue(operation: Operation): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }
}
