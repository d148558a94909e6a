import { FAILURE_TEXTS, failureCause, type FailureCause } from '../scan/outcome';

/** Why a tool learnt nothing about its host. */
export type ToolFailure =
  | FailureCause
  | 'networkChanged'
  | 'noWifi'
  | 'permissionDenied'
  | 'unknownHost'
  | 'unknownServer'
  | 'needsPro';

export const TOOL_FAILURE_TEXTS: Record<ToolFailure, string> = {
  ...FAILURE_TEXTS,
  networkDown: 'The phone has no network that leads there. Check its connection and try again.',
  networkChanged: 'The phone changed network part-way through. Try again.',
  noWifi: 'That host is on a local network. Connect to its Wi-Fi or VPN and try again.',
  permissionDenied: FAILURE_TEXTS.notPermitted,
  unknownHost: 'No address was found for that name. Check the spelling, or enter the address.',
  unknownServer: "No address was found for the server's name. Check it, or enter the address.",
  needsPro: 'The free plan scans the 20 most common ports.',
};

export class ToolError extends Error {
  constructor(readonly failure: ToolFailure) {
    super(TOOL_FAILURE_TEXTS[failure]);
  }
}

export function failureOf(error: unknown): ToolFailure {
  return error instanceof ToolError ? error.failure : failureCause(error);
}
