// Records into the database at argv[2], and prints each second that it has reached, until killed.
import { writeSync } from "node:fs";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { createVirtualShop } from "@/test-support/virtual-shop";

const guns = ["A", "B", "C"];

async function record(path, startsAt) {
  const shop = await createVirtualShop({
    guns: [...guns, "HELD"],
    startsAt,
    sql: connectNodeSqlite(path),
  });
  const { recorder } = shop.workspace;
  const left = recorder.openRuns.get()[0];
  let runId = left?.record.id ?? recorder.start({ serials: guns }).runId;
  recorder.resume(runId);
  for (let second = 1; second <= 3600; second += 1) {
    await shop.clock.play(1000);
    if (second % 17 === 0) runId = recorder.nextRack(runId).runId;
    writeSync(1, `${shop.clock.now()}\n`);
  }
}

record(process.argv[2], Number(process.argv[3]));
