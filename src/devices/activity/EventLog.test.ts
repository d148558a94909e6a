import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { Records } from '../../storage/Records';
import { EventLog } from './EventLog';

const openLog = storage => new EventLog(new Records(storage), new FakeClock());

test('an event is added to those of an earlier run', async () => {
  const storage = new FakeStorage();
  await openLog(storage).log([{ deviceId: 'a', type: 'new' }]);
  const events = openLog(storage);

  await events.log([{ deviceId: 'a', type: 'offline' }]);

  expect(events.of('a')).toMatchObject([{ type: 'new' }, { type: 'offline' }]);
});

test('a device keeps its latest fifty events', async () => {
  const events = openLog(new FakeStorage());
  await events.log([{ deviceId: 'a', type: 'new' }]);

  for (let count = 0; count < 50; count++) await events.log([{ deviceId: 'a', type: 'online' }]);

  expect(events.of('a').map(({ type }) => type)).toEqual(Array(50).fill('online'));
});
