import Papa from 'papaparse';
import { sortedByIp } from '../net/ipv4';
import type { DeviceSummary } from './DeviceSummary';

const COLUMNS = ['ip', 'name', 'likelyType', 'openPorts', 'firstSeen', 'lastSeen'];

// Papa Parse's own pattern lets a formula through if it has a line break or leading spaces.
const FORMULA = /^\s*[=+\-@＝＋－＠\t\r]/;

export function devicesCsv(devices: readonly DeviceSummary[]): string {
  const rows = sortedByIp(devices).map(device => [
    device.ip,
    device.name,
    device.likelyType,
    device.openPorts.join(';'),
    device.firstSeen,
    device.lastSeen,
  ]);
  return Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA });
}
