import { serviceName } from '../../net/ports/serviceName';
import { hostAndPort } from '../../net/typedTarget';
import { msText } from '../../text/numberText';
import { factsText, knownFacts, lines, type FactLine } from '../facts';
import { PORT_STATE_MEANINGS, PORT_STATE_NAMES } from '../portText';
import { CHECK_TIMEOUT_MS, type TcpReport } from './checkPort';

export function tcpFacts({ ip, port, state, rttMs }: TcpReport): FactLine[] {
  return knownFacts({
    Time: state === 'filtered' ? `No answer in ${CHECK_TIMEOUT_MS / 1000} s` : msText(rttMs),
    Address: ip,
    'Usual service': serviceName(port),
  });
}

export function tcpText(report: TcpReport): string {
  return lines(
    `${hostAndPort(report.host, report.port)}: ${PORT_STATE_NAMES[report.state]}`,
    PORT_STATE_MEANINGS[report.state],
    factsText(tcpFacts(report)),
  );
}
