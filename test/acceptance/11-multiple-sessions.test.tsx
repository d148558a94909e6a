import { act } from '@testing-library/react-native';
import { addHost } from '../addHost';
import { launchWithTerminal } from '../terminal/launchWithTerminal';
import { tap } from '../user';

test('two sessions stay live and keep their output through switches', async () => {
  const { app, page, devices } = await launchWithTerminal();
  for (const label of ['pi', 'homelab']) {
    const { ip, ssh } = devices[label];
    const { username, password } = ssh;
    await act(() => addHost(app, { label, host: ip, username, password }));
    await tap(new RegExp(`^${label}, `));
    await tap('Trust and connect');
    await tap(`${label} session, Connected`);
    await page.see(`${username}@`);
    await page.enter(`echo ${label} said $((40 + 1))`);
    await page.see(`${label} said 41`);
    await tap('Back to hosts');
  }

  for (const label of ['pi', 'homelab']) {
    await tap(`${label} session, Connected`);
    await page.see(`${label} said 41`);
    await page.enter(`echo ${label} said $((40 + 2))`);
    await page.see(`${label} said 42`);

    const answers = (await page.rows()).filter(row => /said \d/.test(row));
    expect(answers).toEqual([`${label} said 41`, `${label} said 42`]);
  }
});
