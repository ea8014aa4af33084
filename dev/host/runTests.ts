import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Jest runs on the core that the build leaves idle, and reports after the browser tests. */
async function runTests(): Promise<void> {
  const browser = spawn('npm run test:browser', { shell: true, stdio: 'inherit' });
  const jest = spawn('npm run test:jest', { shell: true, stdio: ['ignore', 'inherit', 'pipe'] });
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
