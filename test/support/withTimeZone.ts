import { runInThisContext } from 'node:vm';

/** Runs `action` with the device in `timeZone`. */
export async function withTimeZone(timeZone: string, action: () => Promise<void>) {
  // Jest hands tests a copy of `process.env`, and only the original changes the zone.
  const { env } = runInThisContext('process');
  const originalTimeZone = env.TZ;
  env.TZ = timeZone;
  try {
    await action();
  } finally {
    if (originalTimeZone === undefined) delete env.TZ;
    else env.TZ = originalTimeZone;
  }
}
