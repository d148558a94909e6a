import type { LikelyType } from './likelyType';
import { banner, both, gateway, model, name, nameWord, port, service, type Sign } from './signs';

export interface Rule {
  type: LikelyType;
  /** Ends the sentence "…, which is typical of". */
  typicalOf: string;
  /** Any one of them is enough. */
  signs: Sign[];
}

function rule(type: LikelyType, typicalOf: string, ...signs: Sign[]): Rule {
  return { type, typicalOf, signs };
}

/** The first rule that matches decides the type, so the surer a rule is, the higher it stands. */
// prettier-ignore
export const RULES: Rule[] = [
  // The seven main rules. Their order is fixed: a NAS with port 22 open is an SSH host.
  rule('router', 'routers', gateway),
  rule('ssh_host', 'SSH servers', port(22)),
  rule('nas', 'file servers', both(port(445, 548), service('_smb._tcp', '_afpovertcp._tcp'))),
  rule('media', 'AirPlay and Google Cast players', port(8009), service('_airplay._tcp', '_raop._tcp', '_googlecast._tcp')),
  rule('smart_home', 'MQTT, HomeKit and Matter devices', port(1883), service('_hap._tcp', '_hap._udp', '_matter._tcp', '_matterc._udp')),
  rule('printer', 'printers', port(631), service('_ipp._tcp', '_ipps._tcp')),
  rule('phone', 'iPhones and iPads', port(62078)),

  // What a device says that it is.
  rule('nas', 'network storage', model(/synology|qnap|asustor|terramaster|^(Xserve|RackMac|MacSamba|TimeCapsule)/i)),
  rule('computer', 'Macs', model(/^(MacBook|iMac|Macmini|MacPro|Mac\d)/)),
  rule('phone', 'iPhones and iPads', model(/^(iPhone|iPad|iPod)/)),
  rule('media', 'Apple TVs and HomePods', model(/^(AppleTV|AudioAccessory)/)),

  // Services, ports and banners that belong to one kind or make.
  rule('printer', 'printers and scanners', port(515), service('_printer._tcp', '_pdl-datastream._tcp', '_uscan._tcp', '_scanner._tcp')),
  rule('printer', "a printer's web page", banner(/HP HTTP Server|HP-ChaiSOE|EPSON|CANON HTTP|KS_HTTP|\bdebut\/|KM-MFP|Lexmark|Xerox/i)),
  rule('printer', '3D printers', service('_octoprint._tcp', '_moonraker._tcp')),

  rule('router', 'access points and mesh nodes', service('_airport._tcp', '_eero._tcp', '_fbx-api._tcp', '_tr064._tcp', '_dvl-deviceapi._tcp')),
  rule('router', 'MikroTik routers', port(8291), banner(/ROSSSH|MikroTik/i)),
  rule('router', "a router's web page", banner(/Router Webserver|TP-LINK HTTPD|cisco-IOS|ZyXEL|DrayTek|LANCOM/i)),

  rule('nas', 'network storage', service('_qdiscover._tcp', '_readynas._tcp', '_wd-2go._tcp', '_adisk._tcp', '_nfs._tcp')),
  rule('nas', 'Synology and NFS storage', both(port(445, 548), port(5001, 2049))),

  rule('computer', 'Windows PCs', port(135, 3389), service('_dosvc._tcp'), banner(/Microsoft-IIS|OpenSSH_for_Windows/)),
  rule('computer', 'shared desktops', service('_rfb._tcp', '_nvstream._tcp')),

  rule('media', 'Sonos speakers', port(1400), service('_sonos._tcp')),
  rule('media', 'speakers and receivers', service('_soundtouch._tcp', '_heos-audio._tcp', '_musc._tcp', '_linkplay._tcp', '_bangolufsen._tcp', '_devialet-http._tcp')),
  rule('media', 'Roku players', port(8060)),
  rule('media', 'Samsung TVs', both(port(8001), port(8002)), service('_samsungmsf._tcp')),
  rule('media', 'Android TV and Fire TV', port(6466), service('_androidtvremote2._tcp', '_amzn-wplay._tcp')),
  rule('media', 'TVs', service('_viziocast._tcp', '_philipstv_s_rpc._tcp', '_mediaremotetv._tcp')),
  rule('media', 'PlayStations', port(9295)),
  rule('media', 'Plex, Kodi and music servers', port(32400), service('_plexmediasvr._tcp', '_xbmc-jsonrpc-h._tcp', '_mpd._tcp')),
  rule('media', 'AirPlay receivers', banner(/AirTunes/)),

  rule('smart_home', 'home automation hubs', port(8123), service('_home-assistant._tcp', '_hue._tcp', '_lutron._tcp', '_bond._tcp', '_smartthings._tcp', '_kizbox._tcp', '_mqtt._tcp')),
  rule('smart_home', 'Thread border routers', service('_meshcop._udp')),
  rule('smart_home', 'ESPHome and Arduino boards', port(6053), service('_esphomelib._tcp', '_arduino._tcp')),
  rule('smart_home', 'plugs, relays and meters', service('_shelly._tcp', '_ewelink._tcp', '_miio._udp', '_hwenergy._tcp', '_enphase-envoy._tcp'), banner(/Tasmota|ShellyHTTP|Loxone/i)),
  rule('smart_home', 'lights', service('_wled._tcp', '_nanoleafapi._tcp', '_elg._tcp')),
  rule('smart_home', 'heating, cooling and blinds', service('_ecobee._tcp', '_dkapi._tcp', '_plugwise._tcp', '_powerview._tcp')),
  rule('smart_home', 'Tuya and Kasa devices', port(6668, 9999)),
  rule('smart_home', 'Amazon Echos and Yeelight lamps', port(55443)),
  rule('smart_home', 'cameras and recorders', port(37777, 34567), service('_axis-video._tcp'), banner(/(Hikvision|DNVRS|DVRDVS|App)-Webs|uc-httpd|Hipcam|Dahua/i)),

  rule('phone', 'iPhones and iPads', service('_apple-mobdev2._tcp')),

  // Names, which a router can keep after the address has passed to another device.
  rule('printer', 'printers', name(/print|laserjet|officejet|deskjet|^(BR[NW]|NPI|HP|EPSON|RNP|XRX|KM|ET|SEC)[\dA-F]{6,12}$/i), nameWord('epson canon brother lexmark kyocera xerox ricoh mfp prusa bambu octopi')),
  rule('nas', 'network storage', name(/synology|diskstation|rackstation|qnap|(true|free|ready|my)nas|unraid|mycloud|openmediavault|^NAS[\dA-F]{6}$/i), nameWord('nas')),
  rule('media', 'TVs and players', name(/roku|chromecast|(apple|android|fire|smart|samsung|webos|google)-?tv|bravia|libreelec/i), nameWord('tv shield vizio hisense tivo kodi plex stb skyq projector')),
  rule('media', 'speakers and receivers', name(/sonos|homepod|soundbar|soundtouch/i), nameWord('bose denon marantz onkyo yamaha heos wiim volumio speaker')),
  rule('media', 'game consoles', name(/xbox|playstation|nintendo|steamdeck/i), nameWord('ps3 ps4 ps5')),
  rule('smart_home', 'plugs, lights and sensors', name(/shelly|tasmota|sonoff|yeelink|^ESP(32|8266)?([_-]|$)|^(HS|KP|KL|EP)\d{2,3}$/i), nameWord('espressif wled tuya kasa tapo wemo meross lifx wiz govee hue nanoleaf plug bulb lamp sensor')),
  rule('smart_home', 'home automation hubs', name(/home-?assistant|homebridge|smartthings|switchbot/i), nameWord('hassio hubitat homey openhab aqara lumi dirigera tradfri shc echo alexa myq')),
  rule('smart_home', 'cameras and doorbells', name(/camera|doorbell|reolink|wyze|hikvision|amcrest/i), nameWord('cam ipcam ipc nvr dvr cctv ring arlo blink eufy')),
  rule('smart_home', 'thermostats and appliances', name(/thermostat|roomba|irobot|roborock|vacuum/i), nameWord('nest ecobee tado netatmo sensibo dyson miele rachio rainmachine awair daikin envoy wallbox washer dryer dishwasher fridge')),
  rule('computer', 'computers', name(/macbook|mac-?(mini|studio|pro)|thinkpad|ideapad|chromebook|galaxy-?book|pixelbook|raspberrypi|^WIN-/i), nameWord('desktop laptop notebook pc imac mac mbp surface latitude optiplex xps nuc workstation ubuntu debian fedora')),
  rule('phone', 'phones and tablets', name(/iphone|ipad|galaxy|oneplus|redmi|^SM-[A-Z]\d{3}|(^|-)S\d\d-(Ultra|FE)/i), nameWord('android pixel poco oppo realme vivo honor moto xperia fairphone phone tablet')),
  rule('router', 'access points and switches', name(/router|repeater|extender|openwrt|dd-wrt|^(RT-A[CX]|TL-W[APR]|(RE|EAP)\d{3})/i), nameWord('ap unifi uap usw eero deco orbi velop archer linksys netgear mikrotik')),

  // Hints that several kinds of device share.
  rule('nas', 'file servers', service('_smb._tcp', '_afpovertcp._tcp'), port(548, 2049)),
  rule('ssh_host', 'SSH servers', service('_ssh._tcp', '_sftp-ssh._tcp')),
  rule('phone', 'Android phones', service('_adb-tls-connect._tcp')),
  rule('printer', 'printers', port(9100)),
  rule('media', 'speakers and TVs', service('_spotify-connect._tcp'), port(7000)),
  rule('computer', 'computers', service('_workstation._tcp'), port(445, 5900)),
  rule('smart_home', 'cameras', both(port(554), port(80, 443, 8080))),
  rule('phone', 'desk phones', port(5060)),
  rule('router', 'routers and access points', both(port(53), port(80, 443))),
];

/** They decide no type by themselves, but they carry names and models. */
const DESCRIPTIVE_SERVICE_TYPES = ['_device-info._tcp', '_companion-link._tcp', '_http._tcp'];

const SIGNS = RULES.flatMap(each => each.signs);

/** iOS browses only what `NSBonjourServices` in Info.plist lists, so the two must be equal. */
export const BROWSED_SERVICE_TYPES: string[] = [
  ...new Set([...SIGNS.flatMap(sign => sign.serviceTypes), ...DESCRIPTIVE_SERVICE_TYPES]),
];

export const RULE_PORTS: number[] = [...new Set(SIGNS.flatMap(sign => sign.ports))];
