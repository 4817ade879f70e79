/** A rewarded view that the ad network says was completed. */
export interface AdView {
  /** The network's id for the reward. */
  transactionId: string;
  userId: string;
  /** The app's id for the view. */
  viewId: string;
}

export interface AdNetwork {
  /**
   * Checks a callback's raw query, and refuses a forged one. Null for a true one that names no view
   * of ours, such as the network's own test of the address.
   */
  readCallback(query: string): Promise<AdView | null>;
}
