/** All that a feature needs to know of the entitlement. It is observable. */
export interface ProStatus {
  readonly isPro: boolean;
}
