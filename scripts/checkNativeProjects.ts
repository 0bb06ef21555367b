// The checks of the native build that need neither Xcode nor the Android SDK.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { dependencies } from '../package.json';
import { CLI_PATH, PLATFORMS, runReactNativeCli, runScript } from './reactNativeCli';

const LOOPBACK_ADDRESS = '127.0.0.1';
const METRO_START_TIMEOUT_MS = 180_000;

interface CliConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

async function checkAutolinking(): Promise<string> {
  const config: CliConfig = JSON.parse(await runReactNativeCli(['config']));
  const nativePackages = Object.keys(dependencies).filter((name) =>
    existsSync(path.join('node_modules', name, 'android')),
  );
  for (const name of nativePackages) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked on ${platform}`);
      }
    }
  }
  return `${nativePackages.length} packages are autolinked on both platforms`;
}

async function checkCodegen(): Promise<string> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));
  try {
    for (const platform of PLATFORMS) {
      await runReactNativeCli([
        'codegen',
        `--platform=${platform}`,
        `--outputPath=${outputDirectory}`,
      ]);
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  return 'Codegen accepts every native module specification';
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilServing(origin: string, hasExited: () => boolean): Promise<void> {
  const deadline = Date.now() + METRO_START_TIMEOUT_MS;
  while (!hasExited() && Date.now() < deadline) {
    const response = await fetch(`${origin}/status`).catch(() => null);
    if (response?.ok) return;
    await sleep(250);
  }
  throw new Error(`Metro did not start serving ${origin}`);
}

/** The development server runs code that `react-native bundle` does not. */
async function checkDevelopmentServer(): Promise<string> {
  const port = await findFreePort();
  const origin = `http://${LOOPBACK_ADDRESS}:${port}`;
  const metro = spawn(
    process.execPath,
    [CLI_PATH, 'start', '--no-interactive', `--host=${LOOPBACK_ADDRESS}`, `--port=${port}`],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  try {
    await waitUntilServing(origin, () => metro.exitCode !== null);
    const response = await fetch(`${origin}/index.bundle?platform=android&dev=true`);
    const body = await response.text();
    if (!response.ok) throw new Error(`Metro answered with status ${response.status}: ${body}`);
  } finally {
    metro.kill();
  }
  return 'Metro serves a development bundle';
}

runScript(async () => {
  for (const runCheck of [checkAutolinking, checkCodegen, checkDevelopmentServer]) {
    console.log(await runCheck());
  }
});
