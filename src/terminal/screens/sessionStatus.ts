import type { SessionState } from '../Session';

export const STATUS_TEXTS: Record<SessionState['kind'], string> = {
  connecting: 'Connecting',
  connected: 'Connected',
  disconnected: 'Disconnected',
  failed: 'Failed',
};
