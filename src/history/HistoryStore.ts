import { computed, makeObservable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';
import { exportCsv, type ExportDependencies, type ExportResult } from '../devices/exportCsv';
import type { ScanHistory, ScanRecorder, ScanReport } from '../devices/scanning/ScanHistory';
import { sortedByIp } from '../net/ipv4';
import { changesBetween, countChanges, type Change } from './changes';
import { isWhole, type ScanArchive, type Snapshot } from './ScanArchive';
import type { ScanRecord } from './ScanRecord';

export const FREE_SCAN_COUNT = 5;
const PAGE_SIZE = 20;

const CUT_OFF = {
  status: 'failed',
  problem: 'Lanterm was closed before it had saved the whole scan.',
} as const;

export type OpenedScan =
  /** `changes` is missing where there is no earlier scan to compare with. */
  | { kind: 'found'; snapshot: Snapshot; changes?: { since: string; list: Change[] } }
  | { kind: 'needsPro' }
  | { kind: 'missing' };

/** Past scans, newest first. They are read a page at a time, and not before they are asked for. */
export class HistoryStore implements ScanHistory {
  private ids: string[] | undefined = undefined;
  /** The records of the first of `ids`. It is `undefined` until a page has been asked for. */
  private pages: ScanRecord[] | undefined = undefined;
  private readonly runningIds = new Set<string>();
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly deps: ExportDependencies,
    private readonly archive: ScanArchive,
  ) {
    makeObservable<HistoryStore, 'ids' | 'pages'>(this, {
      ids: observableRef,
      pages: observableRef,
      scans: computed,
    });
  }

  /** Those that have been read and that the user may see. */
  get scans(): ScanRecord[] | undefined {
    return this.pages?.slice(0, this.limit);
  }

  get isLimited(): boolean {
    return !this.deps.entitlement.isPro;
  }

  /** How many older scans are kept for when the user has Pro. */
  get hiddenCount(): number {
    return Math.max(0, (this.ids?.length ?? 0) - this.limit);
  }

  readFirstPage(): Promise<void> {
    return this.inTurn(() => this.readUpTo(PAGE_SIZE));
  }

  readNextPage(): Promise<void> {
    const count = (this.pages?.length ?? 0) + PAGE_SIZE;
    return this.inTurn(() => this.readUpTo(count));
  }

  open(id: string): Promise<OpenedScan> {
    return this.inTurn(async () => {
      if ((await this.allIds()).indexOf(id) >= this.limit) return { kind: 'needsPro' };
      const stored = await this.archive.snapshot(id);
      if (!stored) return { kind: 'missing' };
      const snapshot = this.withTrueStatus(stored);
      const previous = snapshot.previousId && (await this.archive.snapshot(snapshot.previousId));
      if (!previous || !isWhole(previous) || !isWhole(snapshot)) return { kind: 'found', snapshot };
      const changes = { since: previous.startedAt, list: changesBetween(previous, snapshot) };
      return { kind: 'found', snapshot, changes };
    });
  }

  exportCsv({ devices, startedAt }: Snapshot): Promise<ExportResult> {
    return exportCsv(this.deps, devices, startedAt);
  }

  newRecorder(): ScanRecorder {
    let id: string | undefined;
    return report =>
      this.inTurn(async () => {
        id ??= await this.claimId(report);
        if (id === undefined) return;
        if (report.status !== 'running') this.runningIds.delete(id);
        await this.save(id, report);
      });
  }

  clear(): Promise<void> {
    return this.inTurn(() => {
      runInAction(() => {
        this.ids = undefined;
        this.pages = [];
      });
      return this.archive.clear();
    });
  }

  /** How many of the latest scans the user may see. */
  private get limit(): number {
    return this.isLimited ? FREE_SCAN_COUNT : Infinity;
  }

  private async allIds(): Promise<string[]> {
    const ids = this.ids ?? (await this.archive.ids());
    runInAction(() => (this.ids = ids));
    return ids;
  }

  private async readUpTo(count: number): Promise<void> {
    const ids = await this.allIds();
    const pages = this.pages ?? [];
    const wanted = ids.slice(pages.length, Math.min(count, this.limit));
    const records = (await this.archive.records(wanted)).map(each => this.withTrueStatus(each));
    const damaged = wanted.filter(id => !records.some(record => record.id === id));
    runInAction(() => {
      this.ids = ids.filter(id => !damaged.includes(id));
      this.pages = [...pages, ...records];
    });
    if (damaged.length > 0) await this.readUpTo(count);
  }

  private withTrueStatus<Stored extends ScanRecord>(record: Stored): Stored {
    const wasCutOff = record.status === 'running' && !this.runningIds.has(record.id);
    return wasCutOff ? { ...record, ...CUT_OFF } : record;
  }

  /** A number is this scan's only once its record is stored, so no snapshot is written over. */
  private async claimId(report: ScanReport): Promise<string | undefined> {
    const [latestId = 0] = await this.allIds();
    const id = String(Number(latestId) + 1);
    if (!(await this.save(id, { ...report, status: 'running', devices: [] }))) return undefined;
    this.runningIds.add(id);
    return id;
  }

  private async save(id: string, report: ScanReport): Promise<boolean> {
    const { devices: found, ...facts } = report;
    const devices = sortedByIp(found);
    const record: ScanRecord = {
      ...facts,
      ...(await this.comparisonOf(report)),
      id,
      deviceIds: devices.map(device => device.id),
      portRange: this.deps.entitlement.isPro ? 'pro' : 'free',
    };
    const wasSaved = await this.archive.save(record, devices);
    runInAction(() => {
      if (wasSaved) this.show(record);
      else this.pages = this.pages?.map(each => this.withTrueStatus(each));
    });
    return wasSaved;
  }

  private async comparisonOf(
    report: ScanReport,
  ): Promise<Pick<ScanRecord, 'previousId' | 'changeCounts'>> {
    if (report.status === 'running') return {};
    const previous = await this.archive.lastCompletedOn(report.networkId);
    if (!previous || !isWhole(previous)) return {};
    const changeCounts = countChanges(changesBetween(previous, report));
    return { previousId: previous.id, changeCounts };
  }

  private show(record: ScanRecord): void {
    const { ids = [], pages } = this;
    if (ids.includes(record.id)) {
      this.pages = pages?.map(each => (each.id === record.id ? record : each));
    } else {
      this.ids = [record.id, ...ids];
      this.pages = pages && [record, ...pages].slice(0, Math.max(pages.length, PAGE_SIZE));
    }
  }
}
