import type { Certificate } from 'lanterm-engine/client/Engine';
import { hostAndPort } from '../../net/typedTarget';
import { dateText, isoDate } from '../../time/timeText';
import { factsText, knownFacts, lines, type FactLine } from '../facts';
import { PORT_STATE_MEANINGS, PORT_STATE_NAMES } from '../portText';
import type { BannerReport } from './grabOneBanner';

export const NO_BANNER_TEXTS = {
  silent: {
    title: 'No banner',
    detail: 'The port is open, but sent nothing within 1.5 s. Many services wait to be spoken to.',
  },
  tlsFailed: {
    title: 'No handshake',
    detail: 'The port is open, but the TLS handshake failed. The server may be too old.',
  },
  closed: { title: PORT_STATE_NAMES.closed, detail: PORT_STATE_MEANINGS.closed },
  filtered: { title: PORT_STATE_NAMES.filtered, detail: PORT_STATE_MEANINGS.filtered },
};

export function certificateFacts(certificate: Certificate, nowMs: number): FactLine[] {
  const { names, issuer, expiresAtMs } = certificate;
  return knownFacts({
    Names: names.join('\n'),
    Issuer: issuer,
    [expiresAtMs < nowMs ? 'Expired' : 'Expires']: dateText(isoDate(expiresAtMs)),
  });
}

export function bannerText(report: BannerReport, nowMs: number): string {
  const heading = hostAndPort(report.host, report.port);
  if (report.status !== 'read') {
    const { title, detail } = NO_BANNER_TEXTS[report.status];
    return lines(`${heading}: ${title}`, detail);
  }
  const { response, certificate } = report.banner;
  return lines(
    heading,
    response,
    certificate && lines('Certificate', factsText(certificateFacts(certificate, nowMs))),
  );
}
