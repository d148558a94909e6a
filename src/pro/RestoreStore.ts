import { action, makeObservable, observableRef, runInAction } from 'mobx';
import type { PurchaseProvider, RestoreResult } from '../platform/PurchaseProvider';
import { parseCode } from './purchaseCode';

export type RestoreProblem = Exclude<RestoreResult, 'restored' | 'noCode'> | 'unavailable';

type State =
  | { kind: 'tryingKeptCode' | 'needsCode' | 'tryingTypedCode' | 'restored' }
  | { kind: 'mistyped'; message: string }
  | { kind: 'keptCodeFailed' | 'typedCodeFailed'; problem: RestoreProblem };

/** Bringing a purchase back: by the code that this phone keeps, or else by one that is typed. */
export class RestoreStore {
  state: State = { kind: 'tryingKeptCode' };
  private latestAttempt = 0;

  constructor(private readonly provider: PurchaseProvider) {
    makeObservable(this, { state: observableRef, tryKeptCode: action, tryTypedCode: action });
  }

  tryKeptCode(): Promise<void> {
    this.state = { kind: 'tryingKeptCode' };
    return this.attempt(undefined);
  }

  async tryTypedCode(typed: string): Promise<void> {
    if (this.state.kind === 'tryingTypedCode') return;
    const code = parseCode(typed);
    this.state = code.ok
      ? { kind: 'tryingTypedCode' }
      : { kind: 'mistyped', message: code.problem };
    if (code.ok) await this.attempt(code.value);
  }

  private async attempt(code: string | undefined): Promise<void> {
    const thisAttempt = ++this.latestAttempt;
    const result = await this.provider.restore(code).catch(() => 'unavailable' as const);
    if (thisAttempt !== this.latestAttempt) return;
    runInAction(() => (this.state = stateAfter(result, code !== undefined)));
  }
}

function stateAfter(result: RestoreResult | 'unavailable', wasTyped: boolean): State {
  if (result === 'restored') return { kind: 'restored' };
  const keptCodeIsNoUse = !wasTyped && (result === 'unknownCode' || result === 'ended');
  if (result === 'noCode' || keptCodeIsNoUse) return { kind: 'needsCode' };
  return { kind: wasTyped ? 'typedCodeFailed' : 'keptCodeFailed', problem: result };
}
