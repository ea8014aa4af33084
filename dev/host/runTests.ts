import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

// Compilers and tests make short-lived objects, which a larger young heap collects less often.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

/** Jest runs on the core that the build leaves idle, and reports after the browser tests. */
async function runTests(): Promise<void> {
  const how = { shell: true, env: { ...process.env, NODE_OPTIONS } };
  const browser = spawn('npm run test:browser', { ...how, stdio: 'inherit' });
  const jest = spawn('npm run test:jest', { ...how, stdio: ['ignore', 'inherit', 'pipe'] });
  const [report] = await Promise.all([
    text(jest.stderr),
    once(jest, 'exit'),
    once(browser, 'exit'),
  ]);
  process.stderr.write(report);
  for (const [name, { exitCode }] of Object.entries({ browser, jest })) {
    console.log(`test:${name} ${exitCode === 0 ? 'passed' : 'FAILED'}`);
    if (exitCode !== 0) process.exitCode = 1;
  }
}

void runTests();
