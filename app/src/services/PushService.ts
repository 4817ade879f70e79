export interface PushService {
  /** Asks for permission, and tells whether it was given. */
  register(): Promise<boolean>;
  /** Replaces the daily notification. `localTime` is HH:mm on the phone's clock. */
  schedule(localTime: string, text: string): Promise<void>;
  cancel(): Promise<void>;
  /** Calls back when the user opens a notification. Returns the way to stop listening. */
  onReceive(handler: () => void): () => void;
}
