import { action, computed, makeObservable, observableRef, when } from 'mobx';
import type { Link } from '../../net/link';
import type { Network } from '../networks/Network';
import { Scan, type ScanDependencies, type ScanEnd } from './Scan';
import { ScanDraft, type DraftDependencies } from './ScanDraft';

const UNANSWERED: ScanEnd = {
  status: 'failed',
  problem: 'The phone left that network before you said which one it is. Scan it again.',
};

/** Is this one of these networks, or another with the same subnet and gateway? */
export interface NetworkQuestion {
  doubt: 'otherSsid' | 'noKnownDevice';
  lookalikes: Network[];
}

export type ScannerState =
  | { kind: 'idle' }
  | { kind: 'running'; draft: ScanDraft }
  | { kind: 'asking'; draft: ScanDraft; end: ScanEnd; question: NetworkQuestion }
  | { kind: 'ended'; end: ScanEnd };

/** Runs one scan at a time, and settles which network it belongs to. */
export class Scanner {
  state: ScannerState = { kind: 'idle' };
  private work: Promise<void> = Promise.resolve();

  constructor(private readonly deps: ScanDependencies & DraftDependencies) {
    makeObservable<Scanner, 'enter' | 'conclude' | 'dropQuestion'>(this, {
      state: observableRef,
      draft: computed,
      answer: action,
      enter: action,
      conclude: action,
      dropQuestion: action,
    });
  }

  /** The scan that has not been merged yet. */
  get draft(): ScanDraft | undefined {
    return 'draft' in this.state ? this.state.draft : undefined;
  }

  /**
   * Resolves when the scan is saved or waits for an answer.
   * Without a local network, or the permission to use it, no scan starts.
   */
  async start(): Promise<void> {
    const { network } = this.deps;
    if (!network.link) await network.refresh();
    if (network.link && network.permission !== 'granted') await network.requestPermission();
    if (this.draft || !network.link || network.permission !== 'granted') return;
    this.work = this.scan(network.link);
    await this.work;
  }

  stop(): void {
    this.draft?.scan.stop();
  }

  /** Takes one of the question's lookalikes, or `another` for a network with a list of its own. */
  async answer(choice: Network | 'another'): Promise<void> {
    if (this.state.kind !== 'asking') return;
    const { draft, end } = this.state;
    if (choice !== 'another') draft.moveTo(choice);
    this.enter({ kind: 'ended', end });
    this.work = draft.commit(end);
    await this.work;
  }

  /** Resolves when no scan will write anything more. */
  async clear(): Promise<void> {
    this.stop();
    await this.work;
    this.enter({ kind: 'idle' });
  }

  private async scan(link: Link): Promise<void> {
    const draft = new ScanDraft(this.deps, new Scan(this.deps, link));
    this.enter({ kind: 'running', draft });
    const stopCheckpoints = draft.startCheckpoints();
    const end = await draft.scan.run();
    stopCheckpoints();
    await this.conclude(draft, end);
  }

  private conclude(draft: ScanDraft, end: ScanEnd): Promise<void> {
    const { networks } = this.deps;
    const { link, phoneHasLeft } = draft.scan;
    const recognised = draft.recognisedNetwork();

    draft.moveTo(recognised ?? networks.newFor(link));
    this.enter({ kind: 'ended', end });
    if (recognised) return draft.commit(end);

    const doubt = networks.candidatesFor(link).length === 0 ? 'otherSsid' : 'noKnownDevice';
    // A scan that was cut short may simply not have heard the known devices yet.
    const mayHaveMissedThem = doubt === 'noKnownDevice' && end.status !== 'completed';
    if (mayHaveMissedThem || phoneHasLeft) return draft.record(end);

    const question: NetworkQuestion = { doubt, lookalikes: networks.lookalikesOf(link) };
    this.enter({ kind: 'asking', draft, end, question });
    when(
      () => this.draft !== draft || draft.scan.phoneHasLeft,
      () => this.dropQuestion(draft),
    );
    return draft.record({ status: 'running' });
  }

  /** Somewhere else, the user would take the question to be about the network there. */
  private dropQuestion(draft: ScanDraft): void {
    if (this.draft !== draft) return;
    this.enter({ kind: 'ended', end: UNANSWERED });
    this.work = draft.record(UNANSWERED);
  }

  private enter(state: ScannerState): void {
    this.state = state;
  }
}
