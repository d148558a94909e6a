/** A device that shows only what is given. */
export function evidence(shown = {}) {
  return { isGateway: false, openPorts: [], services: [], banners: {}, ...shown };
}

export function announcement(type, txt = {}, name = '') {
  return { type, txt, name };
}
