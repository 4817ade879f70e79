export interface NetworkMonitor {
  /** Calls back whenever the API may have come within reach, or gone out of it. */
  onChange(listener: () => void): void;
  /** Calls back at once, since iOS also starts the app out of sight, and then at each change. */
  onForeground(listener: (foreground: boolean) => void): void;
}
