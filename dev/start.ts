import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import which from 'which';
import { startDemoNetwork } from './demo/startDemoNetwork';
import { hostNetwork } from './hostNetwork';
import { startPreview, type PreviewNetwork } from './preview/server/startPreview';

/** The browser keeps the app's data for each port, so the same one is tried first. */
const USUAL_PORT = 8090;

interface Network extends PreviewNetwork {
  description: string[];
  stop?(): Promise<void>;
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { interface: { type: 'string' } } });
  const named = values.interface === undefined ? undefined : realNetwork(values.interface);
  buildEngine();

  const interrupted = interruption();
  const network = named ?? (await demoNetwork());
  try {
    const preview = await startPreview(network, { port: USUAL_PORT, watch: true });
    console.log(`\nLanterm is at ${preview.url}\n\n${network.description.join('\n')}\n`);
    await interrupted;
    await preview.stop();
  } finally {
    await network.stop?.();
  }
}

function buildEngine(): void {
  mustHave('cargo', 'Rust is missing. Install it from https://rustup.rs and try again.');
  mustHave('cc', 'A C compiler (cc) is missing, and Rust needs one. Install it and try again.');
  const { status } = spawnSync('npm', ['run', '--silent', 'build:engine'], { stdio: 'inherit' });
  if (status !== 0) throw new Error('The engine did not build.');
}

function mustHave(program: string, message: string): void {
  if (!which.sync(program, { nothrow: true })) throw new Error(message);
}

function realNetwork(name: string): Network {
  return {
    interfaces: [hostNetwork(name)],
    confine: call => call,
    description: [
      `It is on the real network of ${name}.`,
      'The preview has no keychain: the browser keeps saved passwords and keys as plain text.',
    ],
  };
}

async function demoNetwork(): Promise<Network> {
  const demo = await startDemoNetwork();
  const logins = Object.values(demo.devices).flatMap(({ ip, ssh }) =>
    ssh ? [`  host ${ip}   password ${ssh.password}   user ${ssh.username}`] : [],
  );
  const description = [
    'It is on a demo network that never leaves this computer, and Pro costs nothing.',
    'These SSH hosts open a shell here. Their passwords and host keys are new at each start.',
    ...logins,
  ];
  return { ...demo, description };
}

/** The listeners stay, because one Ctrl-C arrives both from the terminal and through npm. */
function interruption(): Promise<unknown> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
