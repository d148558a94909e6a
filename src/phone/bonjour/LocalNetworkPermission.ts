import type { Permission } from '../../platform/NetworkStatus';
import type { Platform } from '../../platform/Platform';
import { ANY_INTERFACE, type Bonjour } from './Bonjour';

/** Any type that Info.plist lists will do. */
export const PROBE_SERVICE_TYPE = '_http._tcp';

const REFUSAL_ARRIVES_MS = 500;
const PROMPT_APPEARS_MS = 1000;
const ANSWER_TAKES_EFFECT_MS = 500;

type Dependencies = Pick<Platform, 'appState' | 'clock'> & { bonjour: Bonjour };

/** iOS has no call for this permission. A browse raises the prompt, and is refused without it. */
export class LocalNetworkPermission {
  private answer: Promise<Permission> | undefined;

  constructor(private readonly deps: Dependencies) {
    // Both the prompt and Settings take the user out of the app, so a grant holds until then.
    deps.appState.onChange(() => (this.answer = undefined));
    // A grant is only a guess from silence, so a later refusal overrules it.
    deps.bonjour.onAnyDenied(() => (this.answer = undefined));
  }

  async check(): Promise<Permission> {
    this.answer ??= this.findOut();
    const permission = await this.answer;
    if (permission === 'denied') this.answer = undefined;
    return permission;
  }

  async request(): Promise<Permission> {
    // What a browse is told while the prompt is up says nothing about the user's answer.
    await Promise.all([this.probe(), this.deps.clock.sleep(PROMPT_APPEARS_MS)]);
    await this.untilActive();
    return this.check();
  }

  private async findOut(): Promise<Permission> {
    if ((await this.probe()) === 'granted') return 'granted';
    await this.deps.clock.sleep(ANSWER_TAKES_EFFECT_MS);
    return this.probe();
  }

  private probe(): Promise<Permission> {
    return new Promise(resolve => {
      const finish = (permission: Permission): void => {
        cancelTimer();
        cancelBrowse();
        resolve(permission);
      };
      const cancelTimer = this.deps.clock.after(REFUSAL_ARRIVES_MS, () => finish('granted'));
      const cancelBrowse = this.deps.bonjour.browse(ANY_INTERFACE, PROBE_SERVICE_TYPE, {
        onName: () => finish('granted'),
        onDenied: () => finish('denied'),
      });
    });
  }

  private async untilActive(): Promise<void> {
    const { appState } = this.deps;
    if (appState.current() === 'active') return;
    await new Promise<void>(resolve => {
      const cancel = appState.onChange(visibility => {
        if (visibility !== 'active') return;
        cancel();
        resolve();
      });
    });
  }
}
