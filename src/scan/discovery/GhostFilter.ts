/** What an address is asked: to echo at once, to echo at all, or to connect on this port. */
export type Question = 'quickEcho' | 'echo' | number;

// A smaller subnet can really be full.
const MIN_ADDRESSES_TO_JUDGE = 64;
const SHARE_SILENT = 1 / 10;
// Larger, because one lost packet is enough to make an address differ.
const SHARE_DIFFERING = 1 / 3;

interface Poll {
  asked: Set<string>;
  /** Those of the asked that have answered no question at all. */
  silent: Set<string>;
  answers: Map<string, { count: number; heldBack: string[] }>;
}

/**
 * Tells devices from a middlebox, such as a firewall, that answers for every address.
 *
 * An answer is held back until it is certain that not nearly every address gives it: a tenth of
 * them have stayed silent, or a third have not given that answer. On a normal network the first
 * time-outs settle this, and later answers pass at once.
 */
export class GhostFilter {
  private readonly polls = new Map<Question, Poll>();
  private readonly answering = new Set<string>();
  private readonly devices = new Set<string>();

  constructor(
    private readonly network: { addressCount: number; gateway: string | undefined },
    private readonly onDevice: (ip: string) => void,
  ) {}

  record(ip: string, question: Question, answer: string | undefined): void {
    const poll = this.pollOf(question);
    poll.asked.add(ip);
    if (answer !== undefined) this.holdBack(ip, answer, poll);
    else if (!this.answering.has(ip)) poll.silent.add(ip);

    for (const { count, heldBack } of poll.answers.values()) {
      if (this.isEvidence(question, count)) heldBack.splice(0).forEach(each => this.admit(each));
    }
  }

  /** The answers that are all that some address gave. It is a verdict only once all were asked. */
  middleboxAnswers(): string[] {
    const answers = [...this.polls]
      .filter(([question]) => question !== 'quickEcho')
      .flatMap(([, poll]) => [...poll.answers]);
    return answers
      .filter(([, { heldBack }]) => heldBack.some(ip => !this.devices.has(ip)))
      .map(([answer]) => answer)
      .sort();
  }

  private holdBack(ip: string, answer: string, poll: Poll): void {
    const givers = poll.answers.get(answer) ?? { count: 0, heldBack: [] };
    poll.answers.set(answer, givers);
    givers.count += 1;
    givers.heldBack.push(ip);
    this.answering.add(ip);
    this.polls.forEach(each => each.silent.delete(ip));
    // The system knows the gateway to exist, and it is often the middlebox itself.
    if (ip === this.network.gateway) this.admit(ip);
  }

  private isEvidence(question: Question, giverCount: number): boolean {
    const { addressCount } = this.network;
    const { asked, silent } = this.pollOf(question);
    if (addressCount < MIN_ADDRESSES_TO_JUDGE) return true;
    if (asked.size - giverCount > addressCount * SHARE_DIFFERING) return true;
    // One packet with a short time-out is too little to call an address silent.
    return question !== 'quickEcho' && silent.size > addressCount * SHARE_SILENT;
  }

  private admit(ip: string): void {
    if (this.devices.has(ip)) return;
    this.devices.add(ip);
    this.onDevice(ip);
  }

  private pollOf(question: Question): Poll {
    let poll = this.polls.get(question);
    if (!poll) {
      poll = { asked: new Set(), silent: new Set(), answers: new Map() };
      this.polls.set(question, poll);
    }
    return poll;
  }
}
