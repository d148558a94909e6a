import type { Spec } from 'lanterm-engine/specs/NativeNetwork';

export const POLL_INTERVAL_MS = 5000;

/** Neither system announces the phone's own hotspot, but its address comes and goes with it. */
export function pollAddresses(native: Pick<Spec, 'addresses'>, onChange: () => void): void {
  let known: string | undefined;

  async function compare(): Promise<void> {
    const addresses = await native.addresses().catch(() => undefined);
    if (!addresses) return;
    const current = JSON.stringify(addresses);
    if (known !== undefined && known !== current) onChange();
    known = current;
  }

  void compare();
  setInterval(() => void compare(), POLL_INTERVAL_MS);
}
