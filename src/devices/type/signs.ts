import { oneLine } from '../../net/networkText';
import type { Evidence } from './Evidence';

/** Something that a device can show. It names what a scan must ask for in order to see it. */
export interface Sign {
  ports: number[];
  serviceTypes: string[];
  /** Says what was seen, as the start of a sentence, or nothing if the device does not show it. */
  seenIn(evidence: Evidence): string | undefined;
}

const MAX_QUOTE_LENGTH = 40;
const MODEL_KEYS = ['model', 'am', 'rpmd', 'md', 'mn', 'vendor', 'manufacturer'];
const WORD_JOINT = /([a-z]{2})([A-Z])/g;

export const gateway: Sign = {
  ports: [],
  serviceTypes: [],
  seenIn: ({ isGateway }) => (isGateway ? "it is this network's gateway" : undefined),
};

/** Any one of these ports is open. */
export function port(...ports: number[]): Sign {
  return {
    ports,
    serviceTypes: [],
    seenIn({ openPorts }) {
      const open = ports.find(each => openPorts.includes(each));
      return open === undefined ? undefined : `port ${open} is open`;
    },
  };
}

/** Any one of these mDNS services is announced. */
export function service(...serviceTypes: string[]): Sign {
  return {
    ports: [],
    serviceTypes,
    seenIn({ services }) {
      const announced = services.find(each => serviceTypes.includes(each.type));
      return announced && `it announces ${announced.type}`;
    },
  };
}

/** A TXT record gives a make or model that fits. */
export function model(pattern: RegExp): Sign {
  return textSign('it says that it is', ({ services }) =>
    services
      .flatMap(({ txt }) => MODEL_KEYS.flatMap(key => txt[key] ?? []))
      .find(text => pattern.test(text)),
  );
}

export function banner(pattern: RegExp): Sign {
  return textSign('it answers with', ({ banners }) =>
    Object.values(banners).find(text => pattern.test(text)),
  );
}

export function name(pattern: RegExp): Sign {
  return textSign('it is named', evidence => namesIn(evidence).find(text => pattern.test(text)));
}

/** A name holds one of these words whole: `tv` fits `den-tv2` and `DenTV`, and not `cctv`. */
export function nameWord(spacedWords: string): Sign {
  const pattern = new RegExp(`(^|[^a-z])(${spacedWords.replaceAll(' ', '|')})([^a-z]|$)`, 'i');
  const fits = (text: string): boolean =>
    pattern.test(text) || pattern.test(text.replace(WORD_JOINT, '$1 $2'));
  return textSign('it is named', evidence => namesIn(evidence).find(fits));
}

export function both(first: Sign, second: Sign): Sign {
  return {
    ports: [...first.ports, ...second.ports],
    serviceTypes: [...first.serviceTypes, ...second.serviceTypes],
    seenIn(evidence) {
      const seen = [first.seenIn(evidence), second.seenIn(evidence)];
      return seen.includes(undefined) ? undefined : seen.join(' and ');
    },
  };
}

/** The host name without its domain, and the name of the device's web page. */
function namesIn({ hostname, services }: Evidence): string[] {
  const page = services.find(each => each.type === '_http._tcp');
  return [hostname?.split('.')[0], page?.name].filter(text => text !== undefined);
}

function textSign(lead: string, fittingText: (evidence: Evidence) => string | undefined): Sign {
  return {
    ports: [],
    serviceTypes: [],
    seenIn(evidence) {
      const text = fittingText(evidence);
      return text && `${lead} “${oneLine(text, MAX_QUOTE_LENGTH)}”`;
    },
  };
}
