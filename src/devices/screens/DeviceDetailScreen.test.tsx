import { PI, STREAMER } from '../../../test/devices/hosts';
import { deviceRows, launchHome } from '../../../test/devices/launchHome';
import { fill, onScreen, see, tap, tapBarButton } from '../../../test/user';

const IP = '192.168.1.20';

async function openDevice(host, options) {
  const home = await launchHome({ [IP]: host }, options);
  await home.scan();
  await tap(new RegExp(`${IP},`));
  return home;
}

test('a device shows its hostname, ports with banners, reasons and events', async () => {
  await openDevice(PI);

  await see('pi-lab.local');
  await see('SSH-2.0-OpenSSH_9.2p1 Raspbian-2');
  await see(/^Port 22 is open/);
  await see('New device');
});

test('services of one type are each shown under their own name', async () => {
  const names = ['Lab.', 'Lab', 'v1.2 Küche 打印机'];

  await openDevice({ services: names.map(name => ({ type: '_http._tcp', name })) });

  for (const name of names) await see(name);
  expect(onScreen().getAllByText('_http._tcp')).toHaveLength(3);
});

test.each(['Ping', 'TCP check', 'Port scan', 'Connect via SSH'])(
  '%s opens with the address filled in',
  async action => {
    await openDevice(PI, { pro: true });

    await tap(action);

    expect(await onScreen().findByDisplayValue(IP)).toBeOnTheScreen();
  },
);

test('a device without port 22 offers no SSH', async () => {
  await openDevice(STREAMER, { pro: true });

  expect(onScreen().queryByLabelText('Connect via SSH')).toBeNull();
});

test.each(['Rename', 'Connect via SSH'])('%s leads a free user to the paywall', async action => {
  await openDevice(PI);

  await tap(action);

  await see('Lanterm Pro');
});

test('a new name shows in the list', async () => {
  await openDevice(PI, { pro: true });

  await tap('Rename');
  await fill('Name', 'Lab Pi');
  await tap('Save');
  await tapBarButton('Back');

  expect(deviceRows()).toContainEqual(expect.stringContaining(`Lab Pi, ${IP}`));
});

test('a name that could not be saved stays in its field', async () => {
  const home = await openDevice(PI, { pro: true });
  await tap('Rename');
  await fill('Name', 'Lab Pi');

  home.storage.writesLeft = 0;
  await tap('Save');

  await see('The name could not be saved.');
  expect(onScreen().getByDisplayValue('Lab Pi')).toBeOnTheScreen();
});

test('a removed device leaves the list', async () => {
  await openDevice(PI);

  await tap('Remove device');

  expect(deviceRows()).toEqual([expect.stringContaining('This phone')]);
});

test('nothing is removed unless the user confirms', async () => {
  const home = await openDevice(PI);
  home.platform.dialogs.userAgrees = false;

  await tap('Remove device');

  expect(home.listed).toHaveLength(1);
});
