import type { Subscribe } from '../subscription';

export type NetworkState = 'offline' | 'metered' | 'unmetered';

export interface Network {
  /** Queries the system each time, because no event reports a change of the metered flag. */
  fetchState(): Promise<NetworkState>;
  onStateChange: Subscribe<NetworkState>;
}
