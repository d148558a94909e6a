import { execFileSync } from 'node:child_process';
import { getServers } from 'node:dns';
import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import ipaddr from 'ipaddr.js';
import type { NetworkInterface } from '../src/platform/NetworkStatus';

/**
 * Describes one of this computer's interfaces as a phone would describe its Wi-Fi.
 * What it throws has a message of one line, fit to print.
 */
export function hostNetwork(name: string): NetworkInterface {
  const addresses = new Map(Object.entries(networkInterfaces())).get(name) ?? [];
  const ipv4 = addresses.find(isScannable);
  if (!ipv4?.cidr) {
    const choices = scannableNames().join(', ') || 'none';
    throw new Error(`"${name}" is not an interface with an IPv4 network. Choices: ${choices}.`);
  }
  const [, prefixLength] = ipaddr.parseCIDR(ipv4.cidr);
  return {
    name,
    kind: 'wifi',
    ipv4: { address: ipv4.address, prefixLength },
    ipv6: addresses.filter(({ family }) => family === 'IPv6').map(({ address }) => address),
    gateway: gatewayOf(name),
    dnsServers: getServers(),
  };
}

function isScannable(address: { family: string; internal: boolean }): boolean {
  return address.family === 'IPv4' && !address.internal;
}

function scannableNames(): string[] {
  return Object.entries(networkInterfaces())
    .filter(([, addresses]) => addresses?.some(isScannable))
    .map(([name]) => name);
}

function gatewayOf(name: string): string | undefined {
  if (process.platform === 'darwin') {
    return macGateway(execFileSync('netstat', ['-rn', '-f', 'inet'], { encoding: 'utf8' }), name);
  }
  return linuxGateway(readFileSync('/proc/net/route', 'utf8'), name);
}

export function macGateway(routeTable: string, name: string): string | undefined {
  for (const [destination, gateway = '', , device] of rowsOf(routeTable)) {
    // A route with no next hop has a gateway such as `link#22`.
    const hasNextHop = ipaddr.IPv4.isValidFourPartDecimal(gateway);
    if (device === name && destination === 'default' && hasNextHop) return gateway;
  }
  return undefined;
}

export function linuxGateway(routeTable: string, name: string): string | undefined {
  const ANY = '00000000';
  for (const [device, destination, gateway = ANY] of rowsOf(routeTable)) {
    if (device === name && destination === ANY && gateway !== ANY) {
      // The kernel prints an address in hexadecimal, last byte first.
      return Buffer.from(gateway, 'hex').reverse().join('.');
    }
  }
  return undefined;
}

function rowsOf(table: string): string[][] {
  return table.split('\n').map(line => line.trim().split(/\s+/));
}
