import { portAnswer } from '../answer';
import { probePort } from '../probes';
import type { Run } from '../Run';
import { PROBE_TIMEOUT_MS } from '../sweep';

/** What an address is asked: to echo at once, to echo at all, or to connect on this port. */
type Question = 'quickEcho' | 'echo' | number;

// A smaller subnet can really be full.
const MIN_ADDRESSES_TO_JUDGE = 64;
const SHARE_SILENT = 1 / 10;
// Larger, because one lost packet is enough to make an address differ.
const SHARE_DIFFERING = 1 / 3;
const CROWD = 8;

/** The addresses that were asked one question. */
interface Poll {
  question: Question;
  asked: Set<string>;
  /** Those that have answered no question at all. */
  silent: Set<string>;
  groups: Group[];
}

/** The addresses that gave one answer. */
interface Group {
  answer: string;
  size: number;
  heldBack: string[];
  isSuspect: boolean;
}

/**
 * Tells devices from a middlebox, such as a firewall, that answers for every address.
 *
 * An answer is held back until it is certain that not nearly every address gives it: a tenth of
 * them have stayed silent, or a third have not given that answer. On a normal network the first
 * time-outs settle this, and later answers pass at once.
 */
export class GhostFilter {
  private readonly polls: Poll[] = [];
  private readonly answering = new Set<string>();
  private readonly devices = new Set<string>();

  constructor(
    private readonly run: Run,
    private readonly network: { addressCount: number; gateway: string | undefined },
    private readonly onDevice: (ip: string) => void,
  ) {}

  record(ip: string, question: Question, answer: string | undefined): void {
    const poll = this.pollOf(question);
    poll.asked.add(ip);
    if (answer !== undefined) this.recordAnswer(ip, groupOf(poll, answer));
    else if (!this.answering.has(ip)) poll.silent.add(ip);
    poll.groups.forEach(group => this.judge(poll, group));
  }

  /** The answers that are all that some address gave. It is a verdict only once all were asked. */
  middleboxAnswers(): string[] {
    return this.polls
      .filter(poll => poll.question !== 'quickEcho')
      .flatMap(poll => poll.groups)
      .filter(group => this.doubtfulIn(group).length > 0)
      .map(group => group.answer)
      .sort();
  }

  private recordAnswer(ip: string, group: Group): void {
    group.size += 1;
    group.heldBack.push(ip);
    this.answering.add(ip);
    this.polls.forEach(poll => poll.silent.delete(ip));
    // The system knows the gateway to exist, and it is often the middlebox itself.
    const { addressCount, gateway } = this.network;
    if (ip === gateway || addressCount < MIN_ADDRESSES_TO_JUDGE) this.admit(ip);
  }

  private judge(poll: Poll, group: Group): void {
    if (group.isSuspect || !this.isUncommon(poll, group)) return;
    if (typeof poll.question === 'number' && this.doubtfulIn(group).length >= CROWD) {
      this.run.waitFor(this.judgeCrowd(group, poll.question, [...poll.silent].slice(0, CROWD)));
    } else {
      this.release(group);
    }
  }

  private isUncommon({ question, asked, silent }: Poll, group: Group): boolean {
    const { addressCount } = this.network;
    if (asked.size - group.size > addressCount * SHARE_DIFFERING) return true;
    // One packet with a short time-out is too little to call an address silent.
    return question !== 'quickEcho' && silent.size > addressCount * SHARE_SILENT;
  }

  /**
   * A middlebox that is slow, as Linux's proxy ARP is, leaves some addresses silent at first.
   * So before a crowd of like addresses is believed, some silent ones are asked again.
   */
  private async judgeCrowd(group: Group, port: number, silent: string[]): Promise<void> {
    group.isSuspect = true;
    const ask = (ip: string) => probePort(this.run, ip, port, PROBE_TIMEOUT_MS);
    const probes = await Promise.all(silent.map(ask));
    const nowAlike = probes.filter(({ state }) => portAnswer(port, state) === group.answer);
    group.isSuspect = nowAlike.length > probes.length / 3;
    if (!group.isSuspect) this.release(group);
  }

  private doubtfulIn(group: Group): string[] {
    return group.heldBack.filter(ip => !this.devices.has(ip));
  }

  private release(group: Group): void {
    group.heldBack.splice(0).forEach(ip => this.admit(ip));
  }

  private admit(ip: string): void {
    if (this.devices.has(ip)) return;
    this.devices.add(ip);
    this.onDevice(ip);
  }

  private pollOf(question: Question): Poll {
    let poll = this.polls.find(each => each.question === question);
    if (!poll) {
      poll = { question, asked: new Set(), silent: new Set(), groups: [] };
      this.polls.push(poll);
    }
    return poll;
  }
}

function groupOf(poll: Poll, answer: string): Group {
  let group = poll.groups.find(each => each.answer === answer);
  if (!group) {
    group = { answer, size: 0, heldBack: [], isSuspect: false };
    poll.groups.push(group);
  }
  return group;
}
