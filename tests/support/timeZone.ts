import { runInThisContext } from 'node:vm';

/** Jest gives a test a copy of `process.env`, and only the real one sets the clock's zone. */
const { env } = runInThisContext('process');

export async function inZone(zone, work) {
  const before = env.TZ;
  env.TZ = zone;

  try {
    return await work();
  } finally {
    if (before === undefined) {
      delete env.TZ;
    } else {
      env.TZ = before;
    }
  }
}
