import type { PushService } from '../../app/src/services/PushService';

/** Records what the app asks of the phone's notifications. */
export class RecordingPush implements PushService {
  /** What the user answers, or has set in the system's settings. */
  allowed = true;
  timesAsked = 0;
  scheduled: { localTime: string; text: string } | null = null;
  private readonly handlers = new Set<() => void>();
  private tapIsWaiting = false;

  async register() {
    this.timesAsked++;
    return this.allowed;
  }

  async isAllowed() {
    return this.allowed;
  }

  async schedule(localTime: string, text: string) {
    this.scheduled = { localTime, text };
  }

  async cancel() {
    this.scheduled = null;
  }

  onReceive(handler: () => void) {
    this.handlers.add(handler);
    if (this.tapIsWaiting) this.tap();
    return () => void this.handlers.delete(handler);
  }

  /** Before the app listens, this is the tap that launches it. */
  tap() {
    this.tapIsWaiting = this.handlers.size === 0;
    for (const handler of this.handlers) handler();
  }
}
