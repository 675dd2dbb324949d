import { parseArgs } from "node:util";

import { z } from "zod";

import { simulate } from "./simulate";

const REPORT_EVERY = 500;

const wholeNumber = z.coerce.number().pipe(z.int32().positive());
const optionsSchema = z.object({ runs: wholeNumber.default(10_000), seed: wholeNumber.default(1) });

async function main() {
  const { values } = parseArgs({ options: { runs: { type: "string" }, seed: { type: "string" } } });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error("Give --runs and --seed as whole numbers from 1.");
  const { runs, seed } = options.data;
  await simulate({
    runs,
    seed,
    shrink: true,
    onRun: (done) => done % REPORT_EVERY === 0 && console.log(`${done} of ${runs} runs`),
  });
  console.log(`Every rule held for seeds ${seed} to ${seed + runs - 1}.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
