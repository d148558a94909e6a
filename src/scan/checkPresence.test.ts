import { fakeLan, hostsInARow } from '../../test/scan/fakeLan';

const ip = '192.168.1.60';
const devices = [{ ip }];
const SILENT = { echo: false, otherPorts: 'filtered' };
const ANNOUNCES = { ...SILENT, services: [{ type: '_hap._tcp' }] };

test('a device that answers ping gets that one packet', async () => {
  const lan = fakeLan({ [ip]: {} });

  const { answered } = await lan.checkPresence({ devices });

  expect(answered).toEqual({ [ip]: true });
  expect(lan.network.sent).toMatchObject([{ kind: 'echo' }]);
});

test('a device that answers nothing has missed the round', async () => {
  const { answered } = await fakeLan().checkPresence({ devices });

  expect(answered).toEqual({ [ip]: false });
});

test.each([
  ['echoes', { otherPorts: 'filtered', drops: ({ atMs }) => atMs < 500 }],
  ['connections', { echo: false, drops: ({ atMs, port }) => atMs < 2200 || port === 22 }],
])('lost %s are repeated within the round', async (_, host) => {
  const { answered } = await fakeLan({ [ip]: host }).checkPresence({ devices });

  expect(answered[ip]).toBe(true);
});

test('port 22 is left alone while another port answers', async () => {
  const lan = fakeLan({ [ip]: { echo: false, open: [22] } });

  await lan.checkPresence({ devices: [{ ip, openPorts: [22] }] });

  expect(lan.sent({ port: 22 })).toEqual([]);
});

test.each([22, 8123])('a device that answers only on its open port %i is there', async port => {
  const lan = fakeLan({ [ip]: { ...SILENT, open: [port] } });

  const { answered } = await lan.checkPresence({ devices: [{ ip, openPorts: [port] }] });

  expect(answered[ip]).toBe(true);
});

test('a device known only by mDNS is asked by mDNS', async () => {
  const device = { ip, onlyByMdns: true, serviceTypes: ['_hap._tcp'] };

  const { answered } = await fakeLan({ [ip]: ANNOUNCES }).checkPresence({ devices: [device] });

  expect(answered[ip]).toBe(true);
});

test('mDNS records that outlive a device which used to answer do not keep it online', async () => {
  const device = { ip, onlyByMdns: false, serviceTypes: ['_hap._tcp'] };

  const { answered } = await fakeLan({ [ip]: ANNOUNCES }).checkPresence({ devices: [device] });

  expect(answered[ip]).toBe(false);
});

describe('behind a middlebox', () => {
  const middleboxAnswers = ['80/closed', 'echo'];

  test.each([
    ['a device that has gone has missed the round', ip, false],
    ['a device with an answer of its own is there', '192.168.1.10', true],
    ['the gateway is there', '192.168.1.1', true],
  ])('%s', async (_, address, isThere) => {
    const lan = fakeLan({ '192.168.1.10': { ...SILENT, open: [80] } });
    lan.network.middlebox = { closed: [80], otherPorts: 'filtered' };

    const { answered } = await lan.checkPresence({ devices: [{ ip: address }], middleboxAnswers });

    expect(answered[address]).toBe(isThere);
  });
});

test('the phone is there without being asked', async () => {
  const lan = fakeLan();

  const { answered } = await lan.checkPresence({ devices: [{ ip: '192.168.1.23' }] });

  expect([answered['192.168.1.23'], lan.network.sent]).toEqual([true, []]);
});

test.each(['networkDown', 'notPermitted', 'noDescriptors'])(
  "the phone's own failure, %s, is neither an answer nor a miss",
  async failure => {
    const lan = fakeLan({ [ip]: {} });
    lan.network.failure = failure;

    const { answered, outcome } = await lan.checkPresence({ devices });

    expect([answered, outcome.status]).toEqual([{}, 'failed']);
  },
);

test('a round over a whole silent /24 takes less than ten seconds of waiting', async () => {
  const everyAddress = Object.keys(hostsInARow(1, 254)).map(address => ({ ip: address }));

  const { tookMs } = await fakeLan().checkPresence({ devices: everyAddress });

  expect(tookMs).toBeLessThan(10_000);
});
