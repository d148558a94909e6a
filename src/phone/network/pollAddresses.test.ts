import { POLL_INTERVAL_MS, pollAddresses } from './pollAddresses';

const CELLULAR = { interfaceName: 'pdp_ip0', address: '10.44.3.9', prefixLength: 32 };
const HOTSPOT = { interfaceName: 'bridge100', address: '172.20.10.1', prefixLength: 28 };

let addresses;
let onChange;

beforeEach(() => {
  jest.useFakeTimers();
  addresses = jest.fn(async () => [CELLULAR]);
  onChange = jest.fn();
  pollAddresses({ addresses }, onChange);
});

test('switching the hotspot on is reported once', async () => {
  addresses.mockResolvedValue([CELLULAR, HOTSPOT]);

  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a reading that fails is no change', async () => {
  addresses.mockRejectedValueOnce(new Error('Too many open files'));

  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(onChange).not.toHaveBeenCalled();
});
