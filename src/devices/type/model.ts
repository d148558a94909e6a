import { oneLine } from '../../net/networkText';
import type { Announcement, Evidence } from './Evidence';

interface ModelSource {
  type: string;
  modelKey: string;
  makeKey?: string;
  /** For a service that only one make announces. */
  make?: string;
}

/** Where TXT records keep the model, best first. One key means different things in two services. */
const MODEL_SOURCES: ModelSource[] = [
  { type: '_http._tcp', modelKey: 'model', makeKey: 'vendor' },
  { type: '_qdiscover._tcp', modelKey: 'displaymodel', make: 'QNAP' },
  { type: '_fbx-api._tcp', modelKey: 'box_model_name' },
  { type: '_device-info._tcp', modelKey: 'model' },
  { type: '_googlecast._tcp', modelKey: 'md' },
  { type: '_airplay._tcp', modelKey: 'model', makeKey: 'manufacturer' },
  { type: '_companion-link._tcp', modelKey: 'rpmd' },
  { type: '_raop._tcp', modelKey: 'am' },
  { type: '_heos-audio._tcp', modelKey: 'model' },
  { type: '_hue._tcp', modelKey: 'modelid', make: 'Philips Hue' },
  { type: '_shelly._tcp', modelKey: 'app', make: 'Shelly' },
  { type: '_nanoleafapi._tcp', modelKey: 'md', make: 'Nanoleaf' },
  { type: '_elg._tcp', modelKey: 'md' },
  { type: '_hwenergy._tcp', modelKey: 'product_name', make: 'HomeWizard' },
  { type: '_esphomelib._tcp', modelKey: 'board', make: 'ESPHome' },
  { type: '_home-assistant._tcp', modelKey: 'version', make: 'Home Assistant' },
  { type: '_hap._tcp', modelKey: 'md' },
  { type: '_meshcop._udp', modelKey: 'mn' },
  { type: '_ipp._tcp', modelKey: 'ty', makeKey: 'usb_mfg' },
  { type: '_ipps._tcp', modelKey: 'ty', makeKey: 'usb_mfg' },
  { type: '_printer._tcp', modelKey: 'ty', makeKey: 'usb_mfg' },
  { type: '_pdl-datastream._tcp', modelKey: 'ty', makeKey: 'usb_mfg' },
  { type: '_uscan._tcp', modelKey: 'ty' },
];

/** File servers claim the first three to get an icon in the Finder. The last is a set of speakers. */
const NOT_A_MODEL = /^(Xserve|RackMac|MacSamba|Google Cast Group)$/;

/** Apple's name for a circuit board, as in `J305AP`. Another record gives the product. */
const APPLE_BOARD = /^[A-Z]\d+[a-z]?AP$/;

/** Part numbers that say nothing to the device's owner. */
const PRODUCT_NAMES = new Map([
  ['BSB001', 'Philips Hue Bridge'],
  ['BSB002', 'Philips Hue Bridge'],
  ['BSB003', 'Philips Hue Bridge Pro'],
  ['NL22', 'Nanoleaf Light Panels'],
  ['NL29', 'Nanoleaf Canvas'],
  ['NL42', 'Nanoleaf Shapes'],
  ['NL52', 'Nanoleaf Elements'],
  ['NL59', 'Nanoleaf Lines'],
]);

/** Apple's identifiers are a family and two numbers, as in `MacBookPro18,4`. */
const APPLE_IDENTIFIER = /^([A-Za-z]+)\d+,\d+$/;
const APPLE_FAMILIES = new Map([
  ['AppleTV', 'Apple TV'],
  ['AudioAccessory', 'HomePod'],
  ['MacBookAir', 'MacBook Air'],
  ['MacBookPro', 'MacBook Pro'],
  ['Macmini', 'Mac mini'],
  ['MacPro', 'Mac Pro'],
  ['TimeCapsule', 'Time Capsule'],
]);

/** Where no model is given, it is the text that the pattern captures. */
const BANNER_MODELS: [pattern: RegExp, model?: string][] = [
  [/HP HTTP Server; (HP [^;]+?)(?: - |;)/],
  [/Raspbian/, 'Raspberry Pi'],
  [/ROSSSH/, 'MikroTik RouterOS'],
  [/pve-api-daemon/, 'Proxmox VE'],
  [/(?:Hikvision|DNVRS|DVRDVS)-Webs/, 'Hikvision'],
  [/\b(Sonos|Roku|Tasmota|Loxone)\b/],
  [/^SSH-\S+?-(Cisco)/],
  [/^SSH-\S+_for_(Windows)/],
  [/^SSH-\S+ (Ubuntu|Debian|FreeBSD)/],
];

/** What the device really is, such as "Synology DS920+", where it says so. */
export function modelOf(evidence: Pick<Evidence, 'services' | 'banners'>): string | undefined {
  const model = announcedModel(evidence.services) ?? bannerModel(Object.values(evidence.banners));
  return oneLine(model ?? '') || undefined;
}

function announcedModel(services: Announcement[]): string | undefined {
  // A printer that a computer shares says nothing about the computer.
  const ownServices = services.filter(({ name }) => !name.includes(' @ '));
  for (const source of MODEL_SOURCES) {
    for (const { type, txt } of ownServices) {
      const model = type === source.type && txt[source.modelKey];
      if (!model || NOT_A_MODEL.test(model) || APPLE_BOARD.test(model)) continue;
      const make = source.makeKey ? txt[source.makeKey] : source.make;
      return PRODUCT_NAMES.get(model) ?? fullModel(make, model);
    }
  }
  return undefined;
}

function fullModel(make: string | undefined, model: string): string {
  const appleFamily = APPLE_IDENTIFIER.exec(model)?.[1];
  if (appleFamily) return APPLE_FAMILIES.get(appleFamily) ?? appleFamily;
  return !make || model.toLowerCase().startsWith(make.toLowerCase()) ? model : `${make} ${model}`;
}

function bannerModel(banners: string[]): string | undefined {
  for (const [pattern, model] of BANNER_MODELS) {
    for (const banner of banners) {
      const match = pattern.exec(banner);
      if (match) return model ?? match[1];
    }
  }
  return undefined;
}
