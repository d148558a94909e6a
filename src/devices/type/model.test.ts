import { announcement, evidence } from '../../../test/evidence';
import { modelOf } from './model';

const announcedModel = (...services) => modelOf(evidence({ services }));

test('a make and a model are joined', () => {
  const web = announcement('_http._tcp', { vendor: 'Synology', model: 'DS920+' });

  expect(announcedModel(web)).toBe('Synology DS920+');
});

test('a make that the model starts with is not repeated', () => {
  const printer = announcement('_ipp._tcp', { usb_mfg: 'Canon', ty: 'Canon TS5300 series' });

  expect(announcedModel(printer)).toBe('Canon TS5300 series');
});

test("Apple's identifier reads as its product", () => {
  expect(announcedModel(announcement('_raop._tcp', { am: 'AudioAccessory5,1' }))).toBe('HomePod');
});

test("Apple's name for a board gives way to the product", () => {
  const board = announcement('_device-info._tcp', { model: 'J305AP' });

  expect(announcedModel(board, announcement('_raop._tcp', { am: 'AppleTV11,1' }))).toBe('Apple TV');
});

test.each([
  ['_hue._tcp', { modelid: 'BSB002' }],
  ['_hap._tcp', { md: 'BSB002' }],
])('a known part number in %s reads as its product', (type, txt) => {
  expect(announcedModel(announcement(type, txt))).toBe('Philips Hue Bridge');
});

test('a file server that borrows an icon is not an Xserve', () => {
  expect(announcedModel(announcement('_device-info._tcp', { model: 'Xserve' }))).toBeUndefined();
});

test('a computer does not take the model of a printer that it shares', () => {
  const shared = announcement('_ipp._tcp', { ty: 'HP LaserJet' }, 'LaserJet @ study');

  expect(announcedModel(shared)).toBeUndefined();
});

test.each([
  ['SSH-2.0-OpenSSH_8.4p1 Raspbian-5+deb11u3', 'Raspberry Pi'],
  ['HP HTTP Server; HP ENVY 6000 series - 5SE16A; Serial Number: X', 'HP ENVY 6000 series'],
  ['nginx/1.22.1', undefined],
])('the banner %s gives the model %s', (banner, model) => {
  expect(modelOf(evidence({ banners: { 22: banner } }))).toBe(model);
});
