import { z } from 'zod';
import { entitlementSchema } from '../../domain/billing/plan';
import type { Files } from '../../services/files';

// Beside the data folders and not in one, so that no backup carries it and no restore replaces it.
const FOLDER = 'plan';

const planStateSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  hasSigned: z.boolean(),
});
export type PlanState = z.infer<typeof planStateSchema>;

async function newestFirst(files: Files): Promise<number[]> {
  const versions = (await files.list(FOLDER)).map((name) => parseInt(name, 10));
  return versions.filter(Number.isInteger).sort((a, b) => b - a);
}

function pathOf(version: number): string {
  return `${FOLDER}/${version}.json`;
}

export async function readPlanFile(files: Files): Promise<PlanState> {
  for (const version of await newestFirst(files)) {
    try {
      const text = new TextDecoder().decode(await files.read(pathOf(version)));
      return planStateSchema.parse(JSON.parse(text));
    } catch {
      // It was cut short, so the one before it stands.
    }
  }
  return { entitlement: null, hasSigned: false };
}

/** Each state gets a new file: overwriting on a full disk would lose a plan that was paid for. */
export async function writePlanFile(files: Files, state: PlanState): Promise<void> {
  const older = await newestFirst(files);
  await files.write(pathOf((older[0] ?? 0) + 1), new TextEncoder().encode(JSON.stringify(state)));
  for (const version of older) await files.remove(pathOf(version));
}
