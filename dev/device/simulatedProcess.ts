import type { Fix } from "@/lib/domain/geometry";
import type { Unsubscribe } from "@/lib/services/location";

import type { DeviceState, DeviceStore } from "./deviceState";

class EventChannel<Value> {
  private readonly subscriptions = new Set<{ listener: (value: Value) => void }>();

  get listenerCount(): number {
    return this.subscriptions.size;
  }

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    const subscription = { listener };
    this.subscriptions.add(subscription);
    return () => void this.subscriptions.delete(subscription);
  };

  emit(value: Value): void {
    for (const { listener } of [...this.subscriptions]) listener(value);
  }
}

/** One run of the app, from launch to kill. Its listeners receive nothing once it is killed. */
export class SimulatedProcess {
  isAlive = true;
  readonly fixes = new EventChannel<Fix>();
  readonly urls = new EventChannel<string>();
  readonly qrPayloads = new EventChannel<string>();
  readonly openedNotificationIds = new EventChannel<string>();
  readonly kills = new EventChannel<void>();

  constructor(readonly store: DeviceStore) {}

  watchState<Key extends keyof DeviceState>(
    key: Key,
    listener: (value: DeviceState[Key]) => void,
  ): Unsubscribe {
    return this.store.subscribe((state, previousState) => {
      if (this.isAlive && state[key] !== previousState[key]) listener(state[key]);
    });
  }

  updateState(getChanges: (state: DeviceState) => Partial<DeviceState>): void {
    if (this.isAlive) this.store.setState(getChanges);
  }

  kill(): void {
    this.isAlive = false;
    this.kills.emit();
  }
}
