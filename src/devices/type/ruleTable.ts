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

  rule('computer', 'Windows PCs', port(135, 3389, 7680), service('_dosvc._tcp'), banner(/Microsoft-IIS|OpenSSH_for_Windows/)),
  rule('computer', 'shared desktops', service('_rfb._tcp', '_nvstream._tcp', '_teamviewer._tcp')),

  rule('media', 'Sonos speakers', port(1400), service('_sonos._tcp')),
  rule('media', 'speakers and receivers', service('_soundtouch._tcp', '_heos-audio._tcp', '_musc._tcp', '_linkplay._tcp', '_bangolufsen._tcp', '_devialet-http._tcp', '_stream-magic._tcp', '_tidalconnect._tcp')),
  rule('media', 'Roku players', port(8060)),
  rule('media', 'Samsung TVs', both(port(8001), port(8002)), service('_samsungmsf._tcp')),
  rule('media', 'Android TV and Fire TV', port(6466), service('_androidtvremote2._tcp', '_nv_shield_remote._tcp', '_amzn-wplay._tcp')),
  rule('media', 'TVs', service('_viziocast._tcp', '_philipstv_s_rpc._tcp', '_tivo-device._tcp', '_mediaremotetv._tcp', '_touch-able._tcp')),
  rule('media', 'PlayStations', port(9295)),
  rule('media', 'Plex, Kodi and music servers', port(32400), service('_plexmediasvr._tcp', '_xbmc-jsonrpc-h._tcp', '_mpd._tcp')),
  rule('media', 'AirPlay receivers', banner(/AirTunes/)),

  rule('smart_home', 'home automation hubs', port(8123), service('_home-assistant._tcp', '_hue._tcp', '_lutron._tcp', '_bond._tcp', '_smartthings._tcp', '_kizbox._tcp', '_mqtt._tcp')),
  rule('smart_home', 'Zigbee hubs and bridges', service('_homey._tcp', '_hubitat._tcp', '_ihsp._tcp', '_coap._udp', '_slzb-06._tcp')),
  rule('smart_home', 'home appliances', service('_homeconnect._tcp', '_mieleathome._tcp', '_dyson_mqtt._tcp', '_rabbitair._udp')),
  rule('smart_home', 'Thread border routers', service('_meshcop._udp')),
  rule('smart_home', 'ESPHome and Arduino boards', port(6053), service('_esphomelib._tcp', '_arduino._tcp')),
  rule('smart_home', 'plugs, relays and meters', service('_shelly._tcp', '_ewelink._tcp', '_miio._udp', '_hwenergy._tcp', '_enphase-envoy._tcp', '_bbxsrv._tcp', '_openevse._tcp'), banner(/Tasmota|ShellyHTTP|Loxone/i)),
  rule('smart_home', 'lights', service('_wled._tcp', '_nanoleafapi._tcp', '_nanoleafms._tcp', '_elg._tcp')),
  rule('smart_home', 'heating, cooling and blinds', service('_ecobee._tcp', '_dkapi._tcp', '_plugwise._tcp', '_powerview._tcp', '_powerview-g3._tcp')),
  rule('smart_home', 'Tuya and Kasa devices', port(6668, 9999)),
  rule('smart_home', 'Alexa devices and Yeelight lamps', port(55443), service('_amzn-alexa._tcp')),
  rule('smart_home', 'cameras and recorders', port(37777, 34567), service('_axis-video._tcp', '_psia._tcp'), banner(/(Hikvision|DNVRS|DVRDVS|App)-Webs|uc-httpd|Hipcam|Dahua/i)),

  rule('phone', 'iPhones and iPads', service('_apple-mobdev2._tcp')),

  // Names of makes and products. A router can keep a name after the address has passed on.
  rule('printer', 'printers', name(/laserjet|officejet|deskjet|^(BR[NW]|NPI|HP|EPSON|RNP|XRX|KM|ET|SEC)[\dA-F]{6,12}$/i), nameWord('epson canon lexmark kyocera xerox ricoh pantum prusa bambu creality octopi')),
  rule('router', 'access points and switches', name(/openwrt|dd-wrt|fritz-?(repeater|box)|^(RT-A[CX]|TL-(W[APR]|SG)|QSW-|GL-[A-Z]{2,3}\d|(RE|EAP|GS)\d{3})/i), nameWord('unifi uap usw ubnt airos eero deco orbi velop archer linksys netgear mikrotik teltonika tenda zyxel devolo aruba meraki plume')),
  rule('nas', 'network storage', name(/synology|diskstation|rackstation|linkstation|qnap|asustor|(true|free|ready|my)nas|unraid|mycloud|openmediavault|time-?capsule|^NAS[\dA-F]{6}$|^DS\d{3,4}/i)),
  rule('media', 'TVs and players', name(/roku|chromecast|(apple|android|fire|smart|samsung|webos|google)-?tv|firestick|bravia|(libre|core)elec/i), nameWord('shield vizio hisense tivo kodi plex skyq hdhomerun hopper directv mibox')),
  rule('media', 'speakers and receivers', name(/sonos|homepod|soundtouch|beo(play|sound)|squeezebox|google-?(home|nest)/i), nameWord('bose denon marantz onkyo yamaha heos wiim volumio kef jbl teufel bluesound russound yoto')),
  rule('media', 'game consoles', name(/xbox|playstation|nintendo|steamdeck/i), nameWord('ps3 ps4 ps5')),
  rule('computer', 'computers', name(/(mac|chrome|pixel|elite|pro|zen|vivo|mate|galaxy-?)book|mac-?(mini|studio|pro)|think(pad|centre)|ideapad|raspberrypi|^WIN-/i), nameWord('imac mbp surface latitude optiplex inspiron precision vostro xps pavilion aspire legion nuc ubuntu debian fedora kali archlinux')),
  rule('phone', 'phones and tablets', name(/iphone|ipad|ipod|galaxy|oneplus|redmi|^SM-[A-Z]\d{3}|(^|-)S\d\d-(Ultra|FE)|(samsung|-s)-[AS]\d\d$|^[AS]\d\d-(de|von|van|di)-/i), nameWord('pixel poco oppo realme vivo honor moto motorola xperia fairphone infinix tecno kindle')),
  rule('smart_home', 'plugs, lights and sensors', name(/shelly|tasmota|sonoff|yeelink|^ESP(32|8266)?([_-]|$)|^(HS|KP|KL|EP)\d{2,3}$/i), nameWord('espressif wled tuya kasa tapo wemo meross lifx wiz govee hue nanoleaf elgato twinkly aidot ledvance mystrom broadlink airthings airgradient awair netatmo ruuvi withings lametric')),
  rule('smart_home', 'home automation hubs', name(/home-?assistant|homebridge|smartthings|switchbot|homematic|^amazon-[\da-f]{9}$/i), nameWord('hassio hubitat homey openhab aqara lumi dirigera tradfri shc lutron fibaro somfy velux myq nuki')),
  rule('smart_home', 'cameras and doorbells', name(/reolink|wyze|hikvision|amcrest|foscam|simplisafe/i), nameWord('ring arlo blink eufy ezviz imou')),
  rule('smart_home', 'heating, cooling and watering', nameWord('nest ecobee tado sensibo daikin honeywell viessmann vaillant airzone rachio rainmachine')),
  rule('smart_home', 'home appliances', name(/roomba|irobot|roborock|litter-?robot/i), nameWord('dyson miele liebherr ecovacs dreame levoit petkit thermomix')),
  rule('smart_home', 'solar inverters and car chargers', name(/solaredge|powerwall|wallconnector|openevse|^SMA\d/i), nameWord('envoy enphase fronius growatt sungrow victron homewizard wallbox easee zappi')),

  // Names that only say what kind of thing it is.
  rule('printer', 'printers', name(/print/i), nameWord('mfp brother')),
  rule('nas', 'network storage', nameWord('nas storage datastore fileserver')),
  rule('computer', 'computers', nameWord('desktop laptop notebook computer pc mac workstation')),
  rule('media', 'TVs, players and speakers', name(/soundbar/i), nameWord('tv stb projector speaker avr')),
  rule('phone', 'phones and tablets', nameWord('android phone tablet')),
  rule('router', 'access points and repeaters', name(/router|repeater|extender/i), nameWord('ap')),
  rule('smart_home', 'cameras and doorbells', name(/camera|doorbell/i), nameWord('cam ipcam ipc nvr dvr cctv')),
  rule('smart_home', 'plugs, lights and sensors', nameWord('plug bulb lamp light lights dimmer relay sensor blinds lock zigbee zwave echo alexa')),
  rule('smart_home', 'appliances and meters', name(/thermostat|vacuum|purifier|humidifier|inverter|heat-?pump|sprinkler|meter\b/i), nameWord('washer dryer dishwasher fridge refrigerator oven boiler aircon charger solar')),

  // Hints that several kinds of device share.
  rule('nas', 'file servers', service('_smb._tcp', '_afpovertcp._tcp'), port(548, 2049)),
  rule('ssh_host', 'SSH servers', service('_ssh._tcp', '_sftp-ssh._tcp')),
  rule('phone', 'Android phones', service('_adb-tls-connect._tcp')),
  rule('printer', 'printers', port(9100)),
  rule('computer', 'Macs that share their screen', both(port(5900), port(7000))),
  rule('media', 'speakers and TVs', service('_spotify-connect._tcp', '_daap._tcp'), port(7000)),
  rule('computer', 'computers', service('_workstation._tcp'), port(445, 5900)),
  rule('smart_home', 'cameras', both(port(554), port(80, 443, 8080)), service('_rtsp._tcp')),
  rule('smart_home', 'small boards', banner(/lwIP|Mongoose|ESP(32|8266)/i)),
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
