import { parseArgs } from 'node:util';
import { runExpo } from './expo';
import { startHost } from './server';

async function launch(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8081' },
      live: { type: 'boolean', default: false },
    },
  });
  const host = await startHost();
  console.log(`Treadmark is starting at http://localhost:${values.port}`);
  await runExpo(['start', 'dev', '--web', '--dev-client', '--localhost', '--port', values.port], {
    EXPO_PUBLIC_HOST_URL: host.url,
    EXPO_PUBLIC_NHTSA: values.live ? 'live' : 'standIn',
  });
  host.close();
}

void launch();
