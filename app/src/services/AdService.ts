import type { ComponentType } from 'react';

export interface AdService {
  /** Shows a rewarded ad. The network's signed callback to the server must carry both ids. */
  showRewarded(view: { userId: string; viewId: string }): Promise<'completed' | 'dismissed' | 'unavailable'>;
  Banner: ComponentType;
}
