import type { Host } from '../hosts/Host';
import type { Dialogue, LoginStep } from './Dialogue';
import type { LoggedIn, LoginFailure, NoLogin } from './LoginResult';
import type { Question } from './Question';

/** A login under way, as its owner and its screen see it. Its state is observable. */
export class Login<Success = LoggedIn> {
  constructor(
    /** Absent if the host had been deleted. */
    readonly host: Host | undefined,
    private readonly dialogue: Dialogue,
    /** Never rejects. */
    readonly result: Promise<Success | NoLogin>,
  ) {}

  get step(): LoginStep {
    return this.dialogue.step;
  }

  /** What the server has said so far, as plain text. */
  get banner(): string {
    return this.dialogue.banner;
  }

  get question(): Question | undefined {
    return this.dialogue.question;
  }

  /** What has cut the login short, such as an edit of its host. It is known before `result` is. */
  get interruption(): LoginFailure | undefined {
    const result = this.dialogue.ending?.result;
    return result?.kind === 'failed' ? result : undefined;
  }

  /** Does nothing once there is a result. */
  cancel(): void {
    this.dialogue.end();
  }
}
