import { resultOf } from '../../login/questions';
import { startOpenSsh } from '../harness/ssh/startOpenSsh';
import { onLan } from './onLan';

test('a banner in Latin-1 is named as the reason why the login ended', async () => {
  const { machine, startAndTrust } = await onLan();
  await startOpenSsh(machine, { banner: Buffer.from('Nur für Befugte\n', 'latin1') });

  const { detail } = await resultOf(await startAndTrust());

  expect(detail).toMatch('login banner or prompt is not UTF-8');
});
