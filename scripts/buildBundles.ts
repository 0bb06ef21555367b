// Builds both release bundles into dist/ and compiles them to Hermes bytecode.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { formatBytes } from '../src/domain/format/quantities';
import { findDevelopmentSources } from './findDevelopmentSources';
import {
  PLATFORMS,
  runProgram,
  runReactNativeCli,
  runScript,
  type NativePlatform,
} from './reactNativeCli';

const HERMESC_PATH_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

async function buildBundle(platform: NativePlatform): Promise<string> {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in a native release build, which leaves optimization to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function assertReleaseSources(bundlePath: string): void {
  const { sections }: IndexSourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sections.flatMap(({ map }) => map.sources);
  const developmentSources = findDevelopmentSources(sourcePaths, process.cwd());
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentSources.join(', ')}`);
  }
}

/** Resolves to a description of the result. */
async function compileBytecode(bundlePath: string): Promise<string> {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATH_BY_HOST[host];
  if (!hermescPath) return `not compiled, since hermesc has no build for ${host}`;

  const bytecodePath = `${bundlePath}.hbc`;
  await runProgram(path.join('node_modules/hermes-compiler/hermesc', hermescPath), [
    ...['-emit-binary', '-O', '-w', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  return `${formatBytes(statSync(bytecodePath).size)} of bytecode in ${bytecodePath}`;
}

runScript(async () => {
  for (const platform of PLATFORMS) {
    const bundlePath = await buildBundle(platform);
    assertReleaseSources(bundlePath);
    console.log(`${platform}: ${await compileBytecode(bundlePath)}`);
  }
});
