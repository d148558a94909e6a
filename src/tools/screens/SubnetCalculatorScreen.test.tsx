import { fireEvent } from '@testing-library/react-native';
import { launchTool } from '../../../test/tools/launchTool';
import { fill, onScreen, see, tap } from '../../../test/user';

const FIELD = 'Address with CIDR or mask';

let home;

beforeEach(async () => {
  home = await launchTool('Subnet Calculator');
});

test("it starts on the phone's own subnet", async () => {
  await see('192.168.1.0/24');
});

test.each([
  ['/0', '4,294,967,294 hosts'],
  ['/30', '2 hosts'],
  ['/31', '2 hosts'],
  ['/32', '1 host'],
])('a %s has %s', async (cidr, count) => {
  await fill(FIELD, `10.0.0.1${cidr}`);

  await see(count);
});

test('a mask with gaps is an error, and leaves no stale result', async () => {
  await fill(FIELD, '192.168.1.77 255.0.255.0');

  expect(onScreen().getByRole('alert')).toHaveTextContent(/255\.0\.255\.0 has gaps/);
  expect(onScreen().queryByText('Network')).toBeNull();
});

test('an address that waits for its CIDR gets a hint, not an error', async () => {
  await fill(FIELD, '192.168.1.77');

  await see(/^Add a CIDR/);
  expect(onScreen().queryByRole('alert')).toBeNull();
});

test('a mask that stops short is an error once it is submitted', async () => {
  await fill(FIELD, '192.168.1.77 255.255.255.19');
  expect(onScreen().queryByRole('alert')).toBeNull();

  fireEvent(onScreen().getByLabelText(FIELD), 'submitEditing');

  expect(onScreen().getByRole('alert')).toHaveTextContent(/255\.255\.255\.19 has gaps/);
});

test('the stepper changes the prefix and keeps the address', async () => {
  await tap('Longer prefix');

  expect(onScreen().getByLabelText(FIELD)).toHaveDisplayValue('192.168.1.23/25');
});

test('Copy gives every figure', async () => {
  await fill(FIELD, '192.168.1.77 255.255.255.192');

  await tap('Copy');

  expect(home.platform.clipboard.text.split('\n')).toEqual([
    '192.168.1.64/26',
    'Network: 192.168.1.64',
    'Broadcast: 192.168.1.127',
    'First host: 192.168.1.65',
    'Last host: 192.168.1.126',
    'Usable hosts: 62',
    'Mask: 255.255.255.192',
    'Wildcard mask: 0.0.0.63',
  ]);
});
