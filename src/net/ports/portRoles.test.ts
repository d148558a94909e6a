import { portRange } from './portRange';
import { isHttpPort, isPrinterPort, isTlsPort } from './portRoles';

const printerPorts = portRange(1, 65535).filter(isPrinterPort);

test('the printer ports are LPD and the raw ones', () => {
  expect(printerPorts).toEqual([515, ...portRange(9100, 9109), ...portRange(9112, 9116)]);
});

test('no printer port is of a kind that is written to', () => {
  expect(printerPorts.filter(port => isHttpPort(port) || isTlsPort(port))).toEqual([]);
});
