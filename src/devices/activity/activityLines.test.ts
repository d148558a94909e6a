import { activityLines } from './activityLines';

function log(deviceId, typesByMinute) {
  return Object.entries(typesByMinute).map(([minute, type]) => {
    const at = new Date(Number(minute) * 60_000).toISOString();
    return { id: `${deviceId} ${minute}`, deviceId, type, at };
  });
}

const typesOf = (...logs) => activityLines(logs).map(({ type }) => type);

test('the events of several devices are listed newest first', () => {
  const lines = activityLines([log('a', { 0: 'new', 9: 'offline' }), log('b', { 5: 'new' })]);

  expect(lines.map(({ id }) => id)).toEqual(['a 9', 'b 5', 'a 0']);
});

test('one absence is not folded', () => {
  const events = log('a', { 0: 'new', 2: 'offline', 9: 'online' });

  expect(typesOf(events)).toEqual(['online', 'offline', 'new']);
});

test('two absences in quick succession fold into one line', () => {
  const events = log('a', { 0: 'new', 2: 'offline', 20: 'online', 22: 'offline', 40: 'online' });

  expect(typesOf(events)).toEqual(['comesAndGoes', 'new']);
});

test('absences that lie hours apart are not folded', () => {
  const events = log('a', { 0: 'offline', 480: 'online', 1440: 'offline', 1920: 'online' });

  expect(typesOf(events)).toEqual(['online', 'offline', 'online', 'offline']);
});
