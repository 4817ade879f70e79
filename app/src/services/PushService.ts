export interface PushService {
  /** Asks for permission, and tells whether it was given. */
  register(): Promise<boolean>;
  /** Tells, without asking. The user can change it in the system's settings at any time. */
  isAllowed(): Promise<boolean>;
  /** Replaces the daily notification. `localTime` is HH:mm on the phone's clock. */
  schedule(localTime: string, text: string): Promise<void>;
  cancel(): Promise<void>;
  /** Calls back once for each notification opened, also one that launched the app. Returns the way to stop. */
  onReceive(handler: () => void): () => void;
}
