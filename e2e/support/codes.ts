import type { ScenarioName } from '../../dev/adapter/scenarios';
import type { Inspector } from './inspector';

/** On the Codes screen: starts a search in the given scenario. */
export async function searchFor(app: Inspector, scenario: ScenarioName) {
  await app.turnKnob('adapter', scenario);
  await app.tap(/^(Connect|Read again|Try again)$/);
}

export async function startReading(app: Inspector, scenario: ScenarioName) {
  await searchFor(app, scenario);
  await app.tap('Simulated OBDII');
}

/** Returns once the read has ended, well or badly. */
export async function readAdapter(app: Inspector, scenario: ScenarioName) {
  await startReading(app, scenario);
  await app.button('Type code').waitFor({ timeout: 20_000 });
}

export async function typeCodes(app: Inspector, text: string, kind = 'Stored') {
  await app.tap('Type code');
  await app.field('Codes').fill(text);
  await app.option(kind).click();
  await app.tap('Add');
}
