export interface NetworkMonitor {
  /** Calls back whenever the API may have come within reach, or gone out of it. */
  onChange(listener: () => void): void;
  onForeground(listener: (foreground: boolean) => void): void;
}
