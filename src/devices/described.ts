import { openPortsOf, type Device } from './Device';
import { classify, type Classification } from './type/classify';
import type { Evidence } from './type/Evidence';
import { friendlyName } from './type/friendlyName';
import { modelOf } from './type/model';

type Facts = Omit<Device, 'friendlyName' | 'model' | 'services' | 'likelyType' | 'matches'>;

const THIS_PHONE: Classification = {
  likelyType: 'phone',
  matches: [{ type: 'phone', reason: 'Lanterm is running on it.' }],
};

/** The device that these facts describe, with the name, model and type that follow from them. */
export function described(facts: Facts): Device {
  const evidence = evidenceOf(facts);
  return {
    ...facts,
    ...(facts.isPhone ? THIS_PHONE : classify(evidence)),
    friendlyName: friendlyName(evidence),
    model: modelOf(evidence),
    services: [...new Set(facts.announcements.map(({ type }) => type))],
  };
}

function evidenceOf(facts: Facts): Evidence {
  const banners = facts.ports.flatMap(({ port, banner }) => (banner ? [[port, banner]] : []));
  return {
    isGateway: facts.isGateway,
    hostname: facts.hostname,
    openPorts: openPortsOf(facts),
    services: facts.announcements,
    banners: Object.fromEntries(banners),
  };
}
