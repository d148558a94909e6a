// Hosts for a fake network.

export const ROUTER = { open: [53, 80] };

export const PI = {
  open: [22],
  mdnsName: 'pi-lab.local',
  services: [{ type: '_ssh._tcp', name: 'pi-lab' }],
  banners: { 22: 'SSH-2.0-OpenSSH_9.2p1 Raspbian-2\r\n' },
};

export const STREAMER = {
  open: [8009],
  mdnsName: 'streamer.local',
  services: [{ type: '_googlecast._tcp', txt: { id: 'c0ffee01', fn: 'Den TV', md: 'Chromecast' } }],
};

export const TABLET = { open: [62078], mdnsName: 'tablet.local' };

/** A router, and enough devices with names of their own to know the network by. */
export const HOUSEHOLD = {
  '192.168.1.1': ROUTER,
  '192.168.1.20': PI,
  '192.168.1.40': STREAMER,
  '192.168.1.50': TABLET,
};
