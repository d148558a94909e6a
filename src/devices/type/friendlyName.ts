import { oneLine } from '../../net/networkText';
import type { Announcement, Evidence } from './Evidence';

type NameReader = (service: Announcement) => string | undefined;

const instanceName: NameReader = ({ name }) => name;
/** As in `A1B2C3D4E5F6@Kitchen`. */
const afterId: NameReader = ({ name }) => name.replace(/^[^@]*@/, '');
/** A computer announces a printer that it shares as `Printer @ computer`. */
const ownPrinterName: NameReader = ({ name }) => name.split(' @ ').at(-1);

/** Where services keep the device's name, starting with those whose name its owner chooses. */
const NAME_SOURCES: [serviceType: string, read: NameReader][] = [
  ['_companion-link._tcp', instanceName],
  ['_googlecast._tcp', ({ txt }) => (txt.md === 'Google Cast Group' ? undefined : txt.fn)],
  ['_airplay._tcp', instanceName],
  ['_raop._tcp', afterId],
  ['_sonos._tcp', afterId],
  ['_amzn-wplay._tcp', ({ txt }) => txt.n],
  ['_androidtvremote2._tcp', instanceName],
  ['_samsungmsf._tcp', ({ txt }) => txt.fn],
  ['_viziocast._tcp', instanceName],
  ['_soundtouch._tcp', instanceName],
  ['_heos-audio._tcp', instanceName],
  ['_linkplay._tcp', instanceName],
  ['_home-assistant._tcp', ({ txt }) => txt.location_name],
  ['_esphomelib._tcp', ({ txt, name }) => txt.friendly_name ?? name],
  ['_device-info._tcp', instanceName],
  ['_smb._tcp', instanceName],
  ['_afpovertcp._tcp', instanceName],
  ['_rfb._tcp', instanceName],
  ['_ssh._tcp', instanceName],
  ['_workstation._tcp', ({ name }) => name.replace(/ \[[\da-f:]+\]$/i, '')],
  ['_hap._tcp', instanceName],
  ['_matterc._udp', ({ txt }) => txt.dn],
  ['_hue._tcp', instanceName],
  ['_nanoleafapi._tcp', instanceName],
  ['_elg._tcp', instanceName],
  ['_airport._tcp', instanceName],
  ['_fbx-api._tcp', instanceName],
  ['_ipp._tcp', ownPrinterName],
  ['_ipps._tcp', ownPrinterName],
  ['_printer._tcp', ownPrinterName],
  ['_pdl-datastream._tcp', ownPrinterName],
  ['_http._tcp', instanceName],
];

const MACHINE_ID = /[\da-f]{16}|[\da-f]{8}(-[\da-f]{4}){3}/i;

/** The name that a device gives itself for people to read, such as "Kitchen speaker". */
export function friendlyName({ services }: Pick<Evidence, 'services'>): string | undefined {
  if (services.length === 0) return undefined;
  return NAME_SOURCES.flatMap(([type, read]) =>
    services.filter(each => each.type === type).map(read),
  )
    .map(name => oneLine(name ?? ''))
    .find(name => name !== '' && !MACHINE_ID.test(name));
}
