import { joinBatches } from './joinBatches';

test('batches join into their bytes, whatever their padding', () => {
  const batches = ['a', '', '\xff\x00', 'xyz'].map(bytes => btoa(bytes));

  expect([...joinBatches(batches)]).toEqual([97, 255, 0, 120, 121, 122]);
});
