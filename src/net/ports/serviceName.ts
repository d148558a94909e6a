import homeLabPorts from './homeLabPorts.json';
import ianaSystemPorts from './ianaSystemPorts.json';

const NAMES: Record<number, string> = { ...ianaSystemPorts, ...homeLabPorts };

/** What usually listens on a TCP port. Only its banner can tell what really does. */
export function serviceName(port: number): string | undefined {
  return NAMES[port];
}
