const POLL_MS = 25;
/** Longer than a list waits between two batches of rows. */
export const LIST_PAUSE_MS = 120;
const RESTLESS_MS = 3000;
const LONGEST_JOB_MS = 60_000;

let changes = 0;
let requests = 0;

export function watchActivity() {
  new MutationObserver(() => changes++).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
  });
  const { fetch } = window;
  window.fetch = (...request) => {
    requests++;
    return fetch(...request).finally(() => requests--);
  };
}

export function pause(ms: number) {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Counts polls, not the clock, so that a stalled page is not taken for a still one. */
export async function stillFor(ms = POLL_MS) {
  for (let still = 0, waited = 0; still < ms && waited < RESTLESS_MS; waited += POLL_MS) {
    const before = changes;
    await pause(POLL_MS);
    still = changes === before ? still + POLL_MS : 0;
  }
}

/** Gives up after `ms`, once the page has stopped changing too. */
export async function until<Found>(look: () => Found, ms = 0) {
  for (let still = 0, waited = 0; ; waited += POLL_MS) {
    const before = changes;
    const found = look();
    if (found || (waited >= ms && still >= LIST_PAUSE_MS) || waited > ms + RESTLESS_MS)
      return found;
    await pause(POLL_MS);
    still = changes === before ? still + POLL_MS : 0;
  }
}

function jobs() {
  const client = globalThis.treadmark?.client;
  return requests + (client ? client.isMutating() + client.isFetching() : 0);
}

/** Runs `action`, and waits for the end of whatever it started. */
export async function seeThrough(action: () => unknown, stillMs?: number) {
  const running = jobs();
  await action();
  do await stillFor(stillMs);
  while (jobs() > running && (await until(() => jobs() <= running, LONGEST_JOB_MS)));
}
