export interface FirewallSpec {
  /** What a port with no server does. The default is 'refuse'. */
  otherPorts?: 'refuse' | 'drop';
  /** TCP ports that refuse although the others drop. */
  refusedPorts?: number[];
  /** TCP ports that drop although the others refuse. */
  droppedPorts?: number[];
  /** The default is true. */
  ping?: boolean;
  /** The share of arriving IP packets that is lost at random, which is the loss that ping shows. */
  lossPercent?: number;
  /** The same for the IP packets that the host sends. */
  replyLossPercent?: number;
}

/** A host's rules for `nft`, or nothing where it lets everything pass. */
export function firewallRules(spec: FirewallSpec): string | undefined {
  const input = [...lossRules(spec.lossPercent), ...inputRules(spec)];
  const output = [...lossRules(spec.replyLossPercent), ...outputRules(spec)];
  if (input.length + output.length === 0) return undefined;
  return `table inet firewall { ${chain('input', input)}; ${chain('output', output)}; }`;
}

function lossRules(percent = 0): string[] {
  return percent > 0 ? [`numgen random mod 100 <= ${percent - 1} drop`] : [];
}

function inputRules({ ping = true, droppedPorts = [] }: FirewallSpec): string[] {
  const rules = droppedPorts.map(port => `tcp dport ${port} drop`);
  if (!ping) rules.push('icmp type echo-request drop', 'icmpv6 type echo-request drop');
  return rules;
}

// Holding back the refusals looks the same from outside as dropping the requests, and needs no
// list of open ports. Only the reset that refuses a connection has the sequence number 0.
function outputRules({ otherPorts = 'refuse', refusedPorts = [] }: FirewallSpec): string[] {
  if (otherPorts === 'refuse') return [];
  return [
    ...refusedPorts.map(port => `tcp sport ${port} accept`),
    'tcp flags & rst == rst tcp sequence 0 drop',
    'icmp type destination-unreachable drop',
    'icmpv6 type destination-unreachable drop',
  ];
}

function chain(hook: 'input' | 'output', rules: string[]): string {
  return `chain ${hook} { ${[`type filter hook ${hook} priority 0`, ...rules].join('; ')}; }`;
}
