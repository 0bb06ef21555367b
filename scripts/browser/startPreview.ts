import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const VITE_COMMAND = 'node_modules/vite/bin/vite.js';
const CONFIG_ARGUMENTS = ['--config', 'dev/vite.config.mts', '--logLevel', 'error'];

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Serves the preview on a free port: as `npm run dev` does, or from a production build. */
export async function startPreview(mode: 'development' | 'production') {
  // Jest sets NODE_ENV to "test", which Vite would hand to React.
  const options = {
    env: { ...process.env, NODE_ENV: mode },
    stdio: ['ignore', 'ignore', 'inherit'] satisfies ('ignore' | 'inherit')[],
  };
  if (mode === 'production')
    execFileSync(process.execPath, [VITE_COMMAND, 'build', ...CONFIG_ARGUMENTS], options);

  const port = await findFreePort();
  const command = mode === 'production' ? 'preview' : 'dev';
  const server = spawn(
    process.execPath,
    [
      VITE_COMMAND,
      command,
      ...CONFIG_ARGUMENTS,
      '--host',
      '127.0.0.1',
      '--port',
      `${port}`,
      '--strictPort',
    ],
    options,
  );
  const url = `http://127.0.0.1:${port}/`;
  while (!(await fetch(url).catch(() => null))) {
    if (server.exitCode !== null) throw new Error(`Vite exited with code ${server.exitCode}.`);
    await sleep(100);
  }
  return { url, stop: () => void server.kill() };
}
