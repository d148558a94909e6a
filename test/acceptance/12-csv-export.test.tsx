import { parse } from 'csv-parse/sync';
import { PI, ROUTER } from '../devices/hosts';
import { launchHome } from '../devices/launchHome';
import { tap } from '../user';

test('a Pro user shares a CSV with one row for each device', async () => {
  const home = await launchHome({ '192.168.1.1': ROUTER, '192.168.1.20': PI }, { pro: true });
  await home.scan();
  const seen = '2027-01-07T12:00:00.000Z';

  await tap('Export CSV');

  const [file] = home.platform.sharing.files;
  expect(file).toMatchObject({ name: expect.stringMatching(/\.csv$/), mimeType: 'text/csv' });
  expect(parse(file.text)).toEqual([
    ['ip', 'name', 'likelyType', 'openPorts', 'firstSeen', 'lastSeen'],
    ['192.168.1.1', '', 'router', '53;80', seen, seen],
    ['192.168.1.20', 'pi-lab', 'ssh_host', '22', seen, seen],
    ['192.168.1.23', 'This phone', 'phone', '', seen, seen],
  ]);
});
