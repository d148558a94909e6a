/** A valid dotted address as an unsigned number, for arithmetic and for sorting. */
export function ipv4ToNumber(address: string): number {
  return address.split('.').reduce((sum, octet) => sum * 256 + Number(octet), 0);
}

export function numberToIpv4(value: number): string {
  return [24, 16, 8, 0].map(shift => (value >>> shift) & 255).join('.');
}

/** A copy of `items` in numeric address order. */
export function sortedByIp<Item extends { ip: string }>(items: readonly Item[]): Item[] {
  return items
    .map(item => ({ item, order: ipv4ToNumber(item.ip) }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);
}
