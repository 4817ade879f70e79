import type { AdService } from './AdService';
import type { StreamingFetch } from './api/eventStream';
import type { BillingService } from './BillingService';
import type { Cache } from './cache/Cache';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PushService } from './PushService';
import type { Vault } from './Vault';
import type { WidgetService } from './WidgetService';

/** All that the app needs from outside itself. An entry point hands it in; a null service is hidden. */
export interface AppServices {
  apiUrl: string;
  fetch: StreamingFetch;
  vault: Vault;
  cache: Cache;
  network: NetworkMonitor;
  ads: AdService | null;
  billing: BillingService | null;
  push: PushService | null;
  widget: WidgetService | null;
}
