import type { Host } from '../hosts/Host';
import type { Dialogue, LoginStep } from './Dialogue';
import type { LoggedIn, NoLogin } from './LoginResult';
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

  /** Its result is there, or is about to be. */
  get isOver(): boolean {
    return this.dialogue.ending !== undefined;
  }

  /** Does nothing once there is a result. */
  cancel(): void {
    this.dialogue.end();
  }
}
