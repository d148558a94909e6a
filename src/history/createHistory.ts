import type { ExportDependencies } from '../devices/exportCsv';
import type { Records } from '../storage/Records';
import { HistoryStore } from './HistoryStore';
import { ScanArchive } from './ScanArchive';

export type History = HistoryStore;

export function createHistory(deps: ExportDependencies & { records: Records }): History {
  return new HistoryStore(deps, new ScanArchive(deps.records));
}
