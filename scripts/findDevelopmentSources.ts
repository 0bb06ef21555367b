import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|scripts|bench)\/|^src\/.*\.test\.tsx?$/;

/** The source map entries that must not ship, relative to `projectDirectory`. */
export function findDevelopmentSources(sourcePaths: string[], projectDirectory: string): string[] {
  return sourcePaths
    .map((sourcePath) => path.relative(projectDirectory, sourcePath).replaceAll(path.sep, '/'))
    .filter((relativePath) => DEVELOPMENT_SOURCE_PATTERN.test(relativePath));
}
