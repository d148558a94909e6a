import { PI, STREAMER, TABLET } from '../../../test/devices/hosts';
import { loadHome, scannedHome } from '../../../test/devices/loadHome';

const HERE = '192.168.1.20';
const THERE = '192.168.1.35';

/** A scanned network whose one device, at `HERE`, the user has named "Mine". */
async function homeWithMine(host) {
  const home = await scannedHome({ [HERE]: host }, { pro: true });
  await home.rename(HERE, 'Mine');
  return home;
}

function caster(id, mdnsName) {
  return { open: [8009], mdnsName, services: [{ type: '_googlecast._tcp', txt: { id } }] };
}

function privatePhone(start) {
  return { ...TABLET, mdnsName: `${start}-1111-4222-8333-444455556666.local` };
}

describe('a device that moves to another address', () => {
  test('keeps its id, name and first sighting by its mDNS name, and leaves no row', async () => {
    const home = await homeWithMine(PI);
    const { id, firstSeen } = home.deviceAt(HERE);

    await home.scanWith({ [THERE]: PI });

    expect(home.listed).toMatchObject([{ ip: THERE, id, firstSeen, customName: 'Mine' }]);
  });

  test('logs no event', async () => {
    const home = await homeWithMine(PI);

    await home.scanWith({ [THERE]: PI });

    expect(await home.eventsAt(THERE)).toEqual(['new']);
  });

  test('is known by its TXT id when its name has changed too', async () => {
    const home = await homeWithMine(caster('a1', 'den.local'));

    await home.scanWith({ [THERE]: caster('a1', 'attic.local') });

    expect(home.listed).toMatchObject([{ ip: THERE, customName: 'Mine' }]);
  });

  test('may swap addresses with another', async () => {
    const home = await scannedHome({ [HERE]: PI, [THERE]: STREAMER });
    const [pi, streamer] = home.listed;

    await home.scanWith({ [HERE]: STREAMER, [THERE]: PI });

    expect(home.listed).toMatchObject([{ id: streamer.id }, { id: pi.id }]);
  });

  test('leaves no second row behind if one scan missed its name', async () => {
    const home = await homeWithMine(PI);
    await home.scanWith({ [THERE]: { open: [22] } });

    await home.scanWith({ [THERE]: PI });

    expect(home.listed).toMatchObject([{ ip: THERE, customName: 'Mine' }]);
  });

  test('does not swallow a nameless device that once had that address', async () => {
    const home = await scannedHome({ [HERE]: PI, [THERE]: {} });

    await home.scanWith({ [THERE]: PI });

    expect(home.listed).toMatchObject([{ hostname: 'pi-lab.local' }, { online: false }]);
  });
});

describe('what answers at a known address', () => {
  test.each([
    ['another name and other services', STREAMER, TABLET],
    ['the same name but another TXT id', caster('a1', 'tv.local'), caster('b2', 'tv.local')],
    ['no name and other ports', STREAMER, { open: [62078] }],
    ['no name, behind a firewall', STREAMER, { open: [445], otherPorts: 'filtered' }],
    ['no name and every port closed', STREAMER, {}],
    ['a name where there was none, and other ports', { open: [22] }, TABLET],
    ['another DNS name and other ports', { open: [22], dnsName: 'a.lan' }, { dnsName: 'b.lan' }],
    [
      'another name and other services on the same ports',
      { mdnsName: 'plug.local', services: [{ type: '_shelly._tcp' }] },
      { mdnsName: 'strip.local', services: [{ type: '_wled._tcp' }] },
    ],
    ["another phone's name", TABLET, { ...TABLET, mdnsName: 'guest.local' }],
    ["another phone's DNS name", { dnsName: 'Pixel-9.lan' }, { dnsName: 'Galaxy-S24.lan' }],
    ['a name and ports where there were neither', {}, STREAMER],
    ['no name, and ports where there were none', { mdnsName: 'scale.local' }, { open: [62078] }],
  ])('is another device if it has %s', async (_signs, before, after) => {
    const home = await homeWithMine(before);
    const mine = home.deviceAt(HERE);

    await home.scanWith({ [HERE]: after });

    expect(home.listed).toEqual([
      expect.objectContaining({ online: true, customName: undefined }),
      { ...mine, online: false },
    ]);
  });

  test.each([
    ['only a new name', PI, { ...PI, mdnsName: 'garage.local' }],
    ['its ports but no mDNS answer', STREAMER, { open: [8009] }],
    ['its name but other ports', PI, { ...PI, open: [80] }],
    ['only its DNS name, as in standby', { ...STREAMER, dnsName: 'tv.lan' }, { dnsName: 'tv.lan' }],
    ['nothing to tell it from the last', { open: [22] }, { open: [80] }],
    ["its phone's name with a number added", TABLET, { ...TABLET, mdnsName: 'tablet-2.local' }],
    [
      "a computer's new name, but its old one in DNS",
      { mdnsName: 'laptop.local', dnsName: 'laptop.lan' },
      { mdnsName: 'study.local', dnsName: 'laptop.lan' },
    ],
    ['a new private name', privatePhone('0a1b2c3d'), privatePhone('9f8e7d6c')],
    [
      "Android's new private name",
      { mdnsName: 'Android_K3J9X2QD.local' },
      { mdnsName: 'Android_7PL0ZM4A.local' },
    ],
    [
      "other ports and a new router's domain",
      { open: [22], dnsName: 'lab.lan' },
      { open: [22, 80], dnsName: 'lab.fritz.box' },
    ],
  ])('is the same device if it has %s', async (_signs, before, after) => {
    const home = await homeWithMine(before);

    await home.scanWith({ [HERE]: after });

    expect(home.listed).toMatchObject([{ online: true, customName: 'Mine' }]);
  });
});

test('a name that several devices share is not followed to a new address', async () => {
  const plug = { mdnsName: 'plug.local' };
  const home = await scannedHome({ [HERE]: plug, '192.168.1.21': plug }, { pro: true });
  await home.rename(HERE, 'Mine');

  await home.scanWith({ [THERE]: plug });

  expect(home.deviceAt(THERE).customName).toBeUndefined();
});

test.each(['Android-2.local', 'iPhone.local'])(
  'the factory name %s is not followed to a new address',
  async mdnsName => {
    const home = await homeWithMine({ mdnsName });

    await home.scanWith({ [THERE]: { mdnsName } });

    expect(home.deviceAt(THERE).customName).toBeUndefined();
  },
);

test('a machine with two interfaces keeps a row for each', async () => {
  const home = await scannedHome({ [HERE]: STREAMER, [THERE]: STREAMER });
  const ids = home.listed.map(({ id }) => id);

  await home.scanWith({ [THERE]: STREAMER, [HERE]: { ...STREAMER, delayMs: 80 } });

  expect(home.listed.map(({ id }) => id)).toEqual(ids);
});

test.each([
  ['was never set', { id: '0000-0000' }],
  ['belongs to a group of speakers', { id: 'a1', md: 'Google Cast Group' }],
])('a TXT id that %s links no devices', async (_flaw, txt) => {
  const services = [{ type: '_googlecast._tcp', txt }];
  const home = await homeWithMine({ mdnsName: 'den.local', services });

  await home.scanWith({ [THERE]: { mdnsName: 'attic.local', services } });

  expect(home.deviceAt(THERE).customName).toBeUndefined();
});

test('nameless devices behind an extender stay apart over repeated scans', async () => {
  const home = await scannedHome({
    '192.168.1.2': { open: [80] },
    '192.168.1.70': { open: [443] },
    '192.168.1.71': { open: [22] },
  });
  const first = home.listed.map(({ id, ip }) => ({ id, ip }));

  await home.scan();
  await home.scan();

  expect(first).toHaveLength(3);
  expect(home.listed).toMatchObject(first);
});

test('a scan that is stopped before a stranger has shown its ports passes no name to it', async () => {
  const home = await homeWithMine(STREAMER);
  home.hosts.set(HERE, { ...TABLET, drops: ({ kind }) => kind === 'tcp' });
  await home.scanWhile(() => home.devices.scanner.stop(), 300);

  await home.scanWith({ [HERE]: TABLET });

  expect(home.deviceAt(HERE).customName).toBeUndefined();
});

test('a device that a stopped scan only glimpsed gets no second row', async () => {
  const home = await loadHome({ [HERE]: { otherPorts: 'filtered' } });
  await home.scanWhile(() => home.devices.scanner.stop(), 300);

  await home.scanWith({ [HERE]: STREAMER });

  expect(home.listed).toHaveLength(1);
});
