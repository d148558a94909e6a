import { launchTool } from '../../../test/tools/launchTool';
import { fill, onScreen, see, tap } from '../../../test/user';

const certificateUntil = date => ({
  names: ['nas.local', 'nas.test'],
  issuer: 'Lab CA',
  expiresAtMs: new Date(`${date}T12:00`).getTime(),
});

const NAS = {
  mdnsName: 'nas.local',
  open: [443, 445, 5001],
  banners: { 5001: 'HTTP/1.1 200 OK\r\nServer: nginx\r\n\r\n' },
  certificates: { 443: certificateUntil('2020-03-01'), 5001: certificateUntil('2030-03-01') },
};

async function grab(typed) {
  const home = await launchTool('Banner Grab', { '192.168.1.5': NAS });
  await fill('Host', typed);
  await tap('Grab');
  await home.wait(2);
  return home;
}

test('an HTTPS port shows its Server header and its certificate', async () => {
  await grab('https://nas.local:5001/x');

  await see('Server: nginx');
  await see('nas.local nas.test');
  expect(onScreen().getByLabelText('Expires: 1 Mar 2030')).toBeOnTheScreen();
});

test('a certificate past its date is called expired', async () => {
  await grab('https://nas.local');

  expect(onScreen().getByLabelText('Expired: 1 Mar 2020')).toBeOnTheScreen();
});

test('the server is asked for the name that was typed', async () => {
  const home = await grab('nas.local:5001');

  expect(home.engine.sent[0].text).toContain('Host: nas.local:5001\r\n');
});

test.each([
  ['445', 'No banner'],
  ['23', 'Closed'],
])('port %s gives no banner, and the screen says "%s"', async (port, title) => {
  await grab(`nas.local:${port}`);

  await see(title);
});

test('Copy gives the response and the certificate', async () => {
  const home = await grab('nas.local:5001');

  await tap('Copy');

  expect(home.platform.clipboard.text.split('\n')).toEqual([
    'nas.local:5001',
    'HTTP/1.1 200 OK',
    'Server: nginx',
    'Certificate',
    'Names: nas.local, nas.test',
    'Issuer: Lab CA',
    'Expires: 1 Mar 2030',
  ]);
});
