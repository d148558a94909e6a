export const LIKELY_TYPES = [
  'router',
  'ssh_host',
  'nas',
  'media',
  'smart_home',
  'printer',
  'computer',
  'phone',
  'unknown',
] as const;

export type LikelyType = (typeof LIKELY_TYPES)[number];

export const LIKELY_TYPE_NAMES: Record<LikelyType, string> = {
  router: 'Router',
  ssh_host: 'SSH host',
  nas: 'NAS',
  media: 'Media',
  smart_home: 'Smart home',
  printer: 'Printer',
  computer: 'Computer',
  phone: 'Phone',
  unknown: 'Unknown',
};
