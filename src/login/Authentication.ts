import type {
  AuthMethod,
  AuthPrompt,
  AuthResult,
  SshConnection,
} from 'lanterm-engine/client/Engine';
import { oneLine } from '../net/networkText';
import type { Dialogue } from './Dialogue';
import { AUTHENTICATION_FAILED, cancelled, failed } from './failures';
import { asksForNewPassword, asksForPassword } from './passwordPrompts';
import { plainLines } from './serverText';

export interface Credentials {
  username: string;
  password?: string;
  privateKey?: string;
}

type Reply<Kind> = Extract<AuthResult, { kind: Kind }>;

const MAX_REFUSALS = 3;
/** Far more than any real login takes. */
const MAX_REQUESTS = 50;
const PASSWORD_PROMPT: AuthPrompt = { text: 'Password:', echo: false };

const REFUSALS: Record<AuthMethod, string> = {
  key: 'The server did not accept the key. Edit the host to install it there.',
  password: 'The server did not accept that username and password.',
  interactive: 'The server did not accept that password or code.',
};

/** Proves who the user is, by whichever methods the server asks for. */
export class Authentication {
  /** The account's password, if the user had to type it or chose a new one. */
  typedPassword: string | undefined = undefined;
  /** Each saved secret is sent once at most, and leaves this when it is. */
  private readonly unsent: Omit<Credentials, 'username'>;
  private readonly username: string;
  /** The method whose verdict is awaited. */
  private attempt: AuthMethod | 'interactiveUnanswered' | undefined = undefined;
  private interactiveWorks = true;
  private refusal: string | undefined = undefined;
  private refusals = 0;

  constructor(
    private readonly connection: SshConnection,
    private readonly dialogue: Dialogue,
    { username, ...secrets }: Credentials,
  ) {
    this.username = username;
    this.unsent = secrets;
  }

  async run(): Promise<void> {
    let reply = await this.dialogue.reply(() => this.connection.authNone(this.username));
    for (let requests = 1; reply.kind !== 'success'; requests++) {
      if (requests === MAX_REQUESTS) {
        throw failed(AUTHENTICATION_FAILED, 'The server does not stop asking.');
      }
      reply = await (reply.kind === 'prompts' ? this.answerRound(reply) : this.tryNext(reply));
    }
  }

  /** In the order of OpenSSH's client, which is the one that servers are set up for. */
  private tryNext({ remainingMethods, partialSuccess }: Reply<'failure'>): Promise<AuthResult> {
    if (partialSuccess) this.refusal = undefined;
    else this.noteRefusal();

    const { privateKey } = this.unsent;
    const offers = (method: AuthMethod): boolean => remainingMethods.includes(method);
    if (this.refusals < MAX_REFUSALS) {
      if (offers('key') && privateKey !== undefined) return this.sendKey(privateKey);
      if (offers('interactive') && this.interactiveWorks) return this.startInteractive();
      if (offers('password')) return this.sendPassword();
    }
    const takes = offers('key') ? 'only keys. Edit the host to use one' : 'no password or key';
    throw failed(AUTHENTICATION_FAILED, this.refusal ?? `This server takes ${takes}.`);
  }

  private noteRefusal(): void {
    if (this.attempt === 'interactiveUnanswered') {
      // Many servers offer the method and have nothing to ask by it.
      this.interactiveWorks = false;
    } else if (this.attempt) {
      this.refusal = REFUSALS[this.attempt];
      this.refusals += 1;
      this.typedPassword = undefined;
    }
  }

  private sendKey(privateKey: string): Promise<AuthResult> {
    this.attempt = 'key';
    this.unsent.privateKey = undefined;
    return this.dialogue.reply(() => this.connection.authKey(this.username, privateKey));
  }

  private async sendPassword(): Promise<AuthResult> {
    this.attempt = 'password';
    const [password = ''] = await this.answers([PASSWORD_PROMPT], '');
    return this.dialogue.reply(() => this.connection.authPassword(this.username, password));
  }

  private startInteractive(): Promise<AuthResult> {
    this.attempt = 'interactiveUnanswered';
    const request = (): Promise<AuthResult> => this.connection.authInteractive(this.username);
    return this.dialogue.reply(request, { mayNeedApproval: true });
  }

  private async answerRound(round: Reply<'prompts'>): Promise<AuthResult> {
    const { prompts, instructions } = readRound(round);
    if (prompts.length === 0) this.dialogue.show(instructions);
    else this.attempt = 'interactive';
    const answers = await this.answers(prompts, instructions);
    return this.dialogue.reply(() => this.connection.authAnswer(answers), {
      mayNeedApproval: true,
    });
  }

  /** The saved password answers the first prompt for it, and the user all others. */
  private async answers(prompts: AuthPrompt[], instructions: string): Promise<string[]> {
    const { password } = this.unsent;
    const place = prompts.findIndex(asksForPassword);
    if (password === undefined || place === -1) return this.askUser(prompts, instructions);

    this.unsent.password = undefined;
    const others = prompts.filter((_prompt, index) => index !== place);
    const typed = await this.askUser(others, instructions);
    return [...typed.slice(0, place), password, ...typed.slice(place)];
  }

  private async askUser(prompts: AuthPrompt[], instructions: string): Promise<string[]> {
    if (prompts.length === 0) return [];
    const { refusal } = this;
    const answers = await this.dialogue.prompt({ prompts, instructions, refusal });
    if (!answers) throw refusal ? failed(AUTHENTICATION_FAILED, refusal) : cancelled();

    this.refusal = undefined;
    prompts.forEach((prompt, index) => {
      if (asksForPassword(prompt) || asksForNewPassword(prompt))
        this.typedPassword = answers[index];
    });
    return answers;
  }
}

/** OpenSSH puts what PAM has to say into the prompt itself, on the lines before the last. */
function readRound(round: Reply<'prompts'>): { prompts: AuthPrompt[]; instructions: string } {
  const notes = [round.name, round.instructions];
  const prompts = round.prompts.map(({ text, echo }) => {
    const lines = plainLines(text).split('\n');
    notes.push(...lines.slice(0, -1));
    return { text: oneLine(lines.at(-1) ?? ''), echo };
  });
  return { prompts, instructions: plainLines(notes.join('\n')) };
}
