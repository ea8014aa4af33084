import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './expo';

const PLATFORMS = ['ios', 'android'];
const NOT_FOR_RELEASE = /^\/?(dev|test|e2e|bench)\/|^\/?src\/.*\.test\./;

/** Compiles the production bundles for Hermes and checks what went into them. */
async function buildBundles(): Promise<void> {
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
  ]);
  for (const platform of PLATFORMS) {
    const folder = join('dist/_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name): string[] => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
    if (!sources.includes('/src/App.tsx'))
      throw new Error(`The ${platform} bundle does not list the app.`);
    const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
}

void buildBundles();
