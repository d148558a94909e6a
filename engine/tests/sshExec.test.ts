import { startEngine } from '../../dev/engine/startEngine';
import { PATIENT_MS } from './servers/loopback';
import { serveSsh } from './servers/serveSsh';

const { engine, stop } = startEngine();
afterAll(stop);

async function exec(run, options = {}) {
  const server = await serveSsh({
    onSession: session =>
      session.on('exec', (accept, reject, { command }) =>
        run ? run(accept(), command) : reject(),
      ),
  });
  const { connection } = await engine.sshConnect(server.options);
  await connection.authNone('pi');
  return connection.exec('cat', { timeoutMs: PATIENT_MS, ...options });
}

test('a command gives its exit status and both outputs', async () => {
  const result = await exec((channel, command) => {
    channel.stderr.write('failed');
    channel.exit(2);
    channel.end(`ran ${command}`);
  });

  expect(result).toEqual({ exitStatus: 2, stdout: 'ran cat', stderr: 'failed' });
});

test('a command gets its input, and then the end of it', async () => {
  const { stdout } = await exec(channel => channel.pipe(channel), { stdin: 'a key\n' });

  expect(stdout).toBe('a key\n');
});

test('only the first 64 KB of output are kept', async () => {
  const { stdout } = await exec(channel => channel.end('y'.repeat(1_000_000)));

  expect(stdout).toHaveLength(64 * 1024);
});

test('a command that does not end times out', async () => {
  await expect(exec(jest.fn(), { timeoutMs: 50 })).rejects.toMatchObject({ kind: 'timedOut' });
});

test('a refused command is an error', async () => {
  await expect(exec(undefined)).rejects.toMatchObject({ kind: 'requestRefused' });
});
