import type { Cancel } from './Cancel';

/** `inactive`: on screen but behind something of the system's, such as a permission prompt. */
export type Visibility = 'active' | 'inactive' | 'background';

export interface AppState {
  current(): Visibility;
  onChange(listener: (visibility: Visibility) => void): Cancel;
}
