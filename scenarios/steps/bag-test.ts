import { z } from "zod";
import { inStream, known } from "@/scenarios/played";
import { amount, second, step } from "@/scenarios/steps/step";

export const BAG_TEST_STEP = step(
  "bagTest",
  { gun: z.string(), from: second, bagKg: amount },
  ({ gun, from, bagKg }, played) => {
    const { bagTests, recorder } = played.shop.workspace;
    const serial = known(played.serials, "gun", gun);
    const span = { serial, fromAt: inStream(played, from), toAt: recorder.streamNow() };
    return bagTests.keep(span, bagKg);
  },
);
