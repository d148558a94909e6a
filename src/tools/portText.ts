import type { PortState } from 'lanterm-engine/client/Engine';

export const PORT_STATE_NAMES: Record<PortState, string> = {
  open: 'Open',
  closed: 'Closed',
  filtered: 'Filtered',
};

export const PORT_STATE_MEANINGS: Record<PortState, string> = {
  open: 'A service is listening on this port, and it accepted the connection.',
  closed: 'The host is there, but it refused the connection. Nothing listens on this port.',
  filtered: 'Nothing answered. A firewall blocks this port, or the host is off.',
};
