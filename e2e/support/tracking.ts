import type { ScenarioName } from '../../dev/replay/scenarios';
import type { Phone } from './Phone';

/** Resolves once the recording has been played and its upload attempted. */
export async function replayScenario(phone: Phone, name: ScenarioName) {
  await phone.page.evaluate((value) => gilmoaDevTools.replayer.replayScenario(value), name);
}
