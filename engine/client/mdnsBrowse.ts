import type { MdnsBrowse, MdnsService } from './Engine';
import type { BrowseRequest } from './generated/messages';
import { ignoreClosed, type Send } from './send';

export async function startBrowse(
  send: Send,
  request: BrowseRequest,
  onService: (service: MdnsService) => void,
): Promise<MdnsBrowse> {
  const { id } = request;
  let isStopped = false;

  // A browse fails only when its network goes, which the app hears of from the system.
  const next = () => send<MdnsService[] | undefined>({ op: 'mdnsNext', id }).catch(() => undefined);

  async function report(): Promise<void> {
    for (let services = await next(); services; services = await next()) {
      for (const service of services) {
        if (!isStopped) onService(service);
      }
    }
  }

  await send({ op: 'mdnsStart', ...request });
  void report();
  return {
    stop() {
      isStopped = true;
      return send({ op: 'mdnsStop', id }).catch(ignoreClosed);
    },
  };
}
