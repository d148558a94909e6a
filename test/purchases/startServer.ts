import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** The server in a process of its own, so that it can be killed. */
export async function startServer({ databaseUrl, stripePort, trustedProxies = 'loopback' }) {
  const child = fork(join(__dirname, 'serverEntry.ts'), {
    execArgv: ['--import=tsx'],
    silent: true,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      STRIPE_PORT: stripePort,
      TRUSTED_PROXIES: trustedProxies,
    },
  });
  let log = '';
  child.stdout.on('data', chunk => (log += chunk));
  child.stderr.on('data', chunk => (log += chunk));
  const ended = once(child, 'close');
  const [url] = await Promise.race([once(child, 'message'), ended]);
  if (typeof url !== 'string') throw new Error(`The server did not start:\n${log}`);

  return {
    url,
    log: () => log,
    async post(path, body, headers = {}) {
      const response = await fetch(url + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
      return { status: response.status, body: await response.json() };
    },
    /** Gives the exit status. */
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
