import type {AdProvider, AdRequest} from '../services/AdProvider';
import {simulateLatency} from './simulateLatency';

export const AD_MODES = ['ready', 'empty', 'slow', 'failing'] as const;

// Exceeds the app's 2 s timeout for the provider.
const SLOW_LATENCY_MS = 3000;

export class FakeAdProvider implements AdProvider {
  mode: (typeof AD_MODES)[number] = 'ready';
  lastRequest: AdRequest | null = null;

  constructor(private readonly presentTestAd: () => Promise<void>) {}

  async isLoaded(request: AdRequest) {
    const {mode} = this;
    this.lastRequest = request;
    if (mode === 'failing') {
      throw new Error('FakeAdProvider mode is "failing"');
    }
    if (mode === 'slow') {
      await simulateLatency(SLOW_LATENCY_MS);
    }
    return mode !== 'empty';
  }

  show() {
    return this.presentTestAd();
  }
}
