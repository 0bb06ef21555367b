import { execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const VITE_COMMAND = 'node_modules/vite/bin/vite.js';
const VITE_CACHE_DIRECTORY = path.resolve('node_modules/.vite');

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/**
 * Serves the preview on a free port. `dev-server` is what `npm run dev` starts; the other two serve
 * a build, which loads much faster, with or without React's warnings.
 */
export async function startPreview(kind: 'dev-server' | 'development' | 'production') {
  const mode = kind === 'production' ? 'production' : 'development';
  const commonArguments = [
    '--config',
    'dev/vite.config.mts',
    '--logLevel',
    'error',
    '--mode',
    mode,
  ];
  mkdirSync(VITE_CACHE_DIRECTORY, { recursive: true });
  const runDirectory = mkdtempSync(path.join(VITE_CACHE_DIRECTORY, 'run-'));
  // Jest sets NODE_ENV to "test", which Vite would hand to React.
  const options: SpawnOptions = {
    env: { ...process.env, NODE_ENV: mode, PREVIEW_RUN_DIRECTORY: runDirectory },
    stdio: ['ignore', 'ignore', 'inherit'],
  };
  if (kind !== 'dev-server')
    execFileSync(process.execPath, [VITE_COMMAND, 'build', ...commonArguments], options);

  const port = await findFreePort();
  const command = kind === 'dev-server' ? 'dev' : 'preview';
  const addressArguments = ['--host', '127.0.0.1', '--port', `${port}`, '--strictPort'];
  const server = spawn(
    process.execPath,
    [VITE_COMMAND, command, ...commonArguments, ...addressArguments],
    options,
  );
  function stop() {
    server.kill();
    rmSync(runDirectory, { recursive: true, force: true });
  }
  process.once('exit', stop);

  const url = `http://127.0.0.1:${port}/`;
  while (!(await fetch(url).catch(() => null))) {
    if (server.exitCode !== null) throw new Error(`Vite exited with code ${server.exitCode}.`);
    await sleep(100);
  }
  return { url, stop };
}
