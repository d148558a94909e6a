import { OutputQueue } from './OutputQueue';

function slowWriter() {
  const writer = {
    written: [],
    write(data, onDrawn) {
      writer.written.push(data);
      writer.finish = onDrawn;
    },
  };
  return writer;
}

function queueOfThree() {
  const [queue, first, second] = [new OutputQueue(), slowWriter(), slowWriter()];
  queue.add(first, 'a');
  queue.add(second, 'b');
  queue.add(first, 'c');
  return { queue, first, second };
}

test('hidden sessions take in one batch at a time, in order of arrival', () => {
  const { first, second } = queueOfThree();

  first.finish();

  expect([first.written, second.written]).toEqual([['a'], ['b']]);
});

test('a session that leaves the queue gets back its waiting batches', () => {
  const { queue, first } = queueOfThree();

  expect(queue.release(first)).toEqual(['c']);
});

test('a session that is closed in the middle of a batch does not hold up the others', () => {
  const { queue, first, second } = queueOfThree();

  queue.release(first);

  expect(second.written).toEqual(['b']);
});
