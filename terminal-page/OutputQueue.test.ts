import { OutputQueue } from './OutputQueue';

jest.useFakeTimers();

function slowWriter() {
  const writer = {
    written: [],
    write(batches, onDrawn) {
      writer.written.push(...batches);
      writer.finish = onDrawn;
    },
  };
  return writer;
}

function twoHiddenAndBusy() {
  const queue = new OutputQueue();
  const [front, first, second] = [slowWriter(), slowWriter(), slowWriter()];
  queue.putInFront(front);
  queue.add(first, ['a']);
  queue.add(second, ['b']);
  queue.add(first, ['c']);
  return { queue, front, first, second };
}

test('hidden sessions take in one message at a time, in order of arrival', () => {
  const { first, second } = twoHiddenAndBusy();

  first.finish();

  expect([first.written, second.written]).toEqual([['a'], ['b']]);
});

test('the session in front goes ahead of hidden ones that wait', () => {
  const { queue, front, first, second } = twoHiddenAndBusy();
  queue.add(front, ['x']);

  first.finish();

  expect([front.written, second.written]).toEqual([['x'], []]);
});

test('a flood in front leaves every other turn to the hidden sessions', () => {
  const { queue, front, first, second } = twoHiddenAndBusy();
  queue.add(front, ['x']);
  queue.add(front, ['y']);

  first.finish();
  front.finish();

  expect([front.written, second.written]).toEqual([['x'], ['b']]);
});

test('output waits after a switch, until the page has had time to paint', () => {
  const { queue, first, second } = twoHiddenAndBusy();

  queue.putInFront(second);
  first.finish();
  expect([first.written, second.written]).toEqual([['a'], []]);

  jest.runAllTimers();
  expect([first.written, second.written]).toEqual([['a'], ['b']]);
});

test('a switch among idle sessions holds nothing back', () => {
  const [queue, writer] = [new OutputQueue(), slowWriter()];

  queue.putInFront(writer);
  queue.add(writer, ['prompt']);

  expect(writer.written).toEqual(['prompt']);
});

test('a session that is closed in the middle of a message does not hold up the others', () => {
  const { queue, first, second } = twoHiddenAndBusy();

  queue.drop(first);

  expect(second.written).toEqual(['b']);
});
