export interface AdRequest {
  personalizedAds: boolean;
}

export interface AdProvider {
  /** Resolves to true when an interstitial for `request` can be shown immediately. */
  isLoaded(request: AdRequest): Promise<boolean>;
  /** Resolves when the user closes the interstitial; rejects if it was not presented. */
  show(): Promise<void>;
}
