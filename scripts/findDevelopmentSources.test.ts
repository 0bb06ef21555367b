import { findDevelopmentSources } from './findDevelopmentSources';

test.each(['dev/fakes/createFakeClock.ts', 'test/support/builders.ts', 'src/ui/Text.test.tsx'])(
  '%s is development code',
  (relativePath) => {
    expect(findDevelopmentSources([`/app/${relativePath}`], '/app')).toEqual([relativePath]);
  },
);

test.each(['index.js', 'src/adapters/device/fileUris.ts', 'node_modules/library/dev/index.js'])(
  '%s may ship',
  (relativePath) => {
    expect(findDevelopmentSources([`/dev/app/${relativePath}`], '/dev/app')).toEqual([]);
  },
);
