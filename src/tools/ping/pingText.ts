import { msText } from '../../text/numberText';
import { factsText, knownFacts, lines, type FactLine } from '../facts';
import { placeText } from '../locate';
import type { PingMethod, PingReport, Reply } from './ping';

export function roundTrips(replies: Reply[]): number[] {
  return replies.filter(reply => typeof reply === 'number');
}

/** A ping that still waits for its reply is not lost, so it does not count yet. */
export function pingStatistics(replies: Reply[]): FactLine[] {
  const times = roundTrips(replies);
  const lost = replies.filter(reply => reply === 'lost').length;
  if (times.length === 0) return lost === 0 ? [] : knownFacts({ Loss: '100%' });
  return knownFacts({
    Min: msText(Math.min(...times)),
    Avg: msText(times.reduce((sum, time) => sum + time) / times.length),
    Max: msText(Math.max(...times)),
    Loss: `${Math.round((100 * lost) / (lost + times.length))}%`,
  });
}

export function replyText(reply: Reply): string {
  if (reply === 'waiting') return '…';
  return reply === 'lost' ? 'Lost' : msText(reply);
}

export function methodNote(method: PingMethod): string | undefined {
  if (method.kind === 'tcp') {
    const reason =
      method.because === 'ignored'
        ? 'The host does not answer ICMP pings'
        : 'This phone does not allow ICMP pings';
    return `${reason}, so these are the times to connect to TCP port ${method.port}.`;
  }
  if (method.kind === 'icmp') return undefined;
  return 'Its common TCP ports are silent too. The host is off, asleep or behind a firewall.';
}

export function pingText(report: PingReport): string {
  return lines(
    `Ping ${placeText(report)}`,
    ...report.replies.map((reply, index) => `${index + 1}: ${replyText(reply)}`),
    factsText(pingStatistics(report.replies)),
    methodNote(report.method),
  );
}
