import { startBrowse } from './mdnsBrowse';

const REQUEST = { id: 1, types: ['_ipp._tcp'] };
const PRINTER = { type: '_ipp._tcp', name: 'Printer', addresses: [], txt: {} };

async function browse() {
  const reported = [];
  let answerNext;
  const send = async ({ op }) =>
    op === 'mdnsNext' ? new Promise(resolve => (answerNext = resolve)) : undefined;
  const { stop } = await startBrowse(send, REQUEST, service => reported.push(service.name));
  async function hear(...names) {
    answerNext(names.map(name => ({ ...PRINTER, name })));
    await new Promise(setImmediate);
  }
  return { reported, hear, stop };
}

test('services are reported batch after batch', async () => {
  const { reported, hear } = await browse();

  await hear('Hall', 'Office');
  await hear('Attic');

  expect(reported).toEqual(['Hall', 'Office', 'Attic']);
});

test('a batch that was on its way is not reported after the stop', async () => {
  const { reported, hear, stop } = await browse();

  await stop();
  await hear('Hall');

  expect(reported).toEqual([]);
});
