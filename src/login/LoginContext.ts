import type { Hosts } from '../hosts/createHosts';
import type { Host } from '../hosts/Host';
import type { Platform } from '../platform/Platform';
import type { Dialogue } from './Dialogue';

/** What each step of one login works with. */
export interface LoginContext extends Pick<Platform, 'clock' | 'engine'> {
  hosts: Hosts;
  /** As it was when the login began. */
  host: Host;
  dialogue: Dialogue;
}
