import type { Services } from "@/lib/services";

const ALERTS = {
  auto_end: {
    title: "End of the trail",
    body: "The walk has ended at the last marker. Open Spoorline to see the result.",
  },
  time_limit: {
    title: "Recording stopped after 6 hours",
    body: "Everything up to the limit is kept.",
  },
  write_failure: {
    title: "The recording can't be saved",
    body: "Your phone's storage may be full. Free some space and keep Spoorline open, and nothing is lost.",
  },
};

/**
 * Reaches a handler whose phone is in a pocket. Output starts at once and is awaited separately,
 * so that a slow or broken speech engine never delays or fails a write.
 */
export class Alerts {
  private readonly pendingOutputs = new Set<Promise<void>>();

  constructor(
    private readonly services: Pick<Services, "feedback" | "lifecycle" | "notifications">,
  ) {}

  speak(text: string): void {
    this.addOutput(this.services.feedback.speak(text));
  }

  /** Vibrates and speaks, and leaves a notification when the screen is off. */
  raise(kind: keyof typeof ALERTS): void {
    const { feedback, lifecycle, notifications } = this.services;
    const alert = ALERTS[kind];
    feedback.vibrate();
    this.speak(alert.title);
    if (lifecycle.isForeground()) return;
    this.addOutput(notifications.schedule({ id: `recording-${kind}`, ...alert, t: null }));
  }

  async waitForOutput(): Promise<void> {
    await Promise.all(this.pendingOutputs);
  }

  private addOutput(output: Promise<void>): void {
    const pendingOutput = output
      .catch((error: unknown) => console.warn("Speech or notification output failed", error))
      .finally(() => this.pendingOutputs.delete(pendingOutput));
    this.pendingOutputs.add(pendingOutput);
  }
}
