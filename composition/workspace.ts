import { createFleet, NONE_RELEASED } from "@/composition/create-fleet";
import type { TimeSource } from "@/core/clock";
import { type Cancel, createEmitter, createSignal, type WritableSignal } from "@/core/signal";
import { withPresentNames } from "@/domain/analysis/present-names";
import { withTrueFlow } from "@/domain/bag-test/true-flow";
import { type BatchSenders, createBatchSenders } from "@/domain/batch/batch-sender";
import { createGroupActions, type GroupActions } from "@/domain/batch/group-actions";
import { rackOf } from "@/domain/batch/group-runs";
import { createPresets, type Presets } from "@/domain/catalogue/presets";
import { createExporter, type Exporter } from "@/domain/export/exporter";
import { createFlowJudge, type FlowJudge } from "@/domain/flow/flow-judge";
import type { Fleet } from "@/domain/guns/fleet";
import type { Practice } from "@/domain/guns/practice";
import { createUnassigned, type Unassigned } from "@/domain/held/unassigned";
import type { Jobs } from "@/domain/jobs/job";
import type { RackPlan } from "@/domain/jobs/rack-plan";
import { type BagTester, createBagTester } from "@/domain/mending/bag-tester";
import { createMender } from "@/domain/mending/create-mender";
import type { Mender } from "@/domain/mending/mender";
import { createGunActions, type GunActions } from "@/domain/pairing/gun-actions";
import type { AnalysisSource } from "@/domain/ports/analysis-source";
import type { Catalogues, PriceList } from "@/domain/ports/catalogue";
import type { OutgoingFiles } from "@/domain/ports/device-features";
import type { Radio } from "@/domain/ports/gun-link";
import type { RackSource } from "@/domain/ports/rack-source";
import type { RunArchive } from "@/domain/ports/run-archive";
import type { RunHistory } from "@/domain/ports/run-history";
import { createRecordReader, type RecordReader } from "@/domain/record/process-record";
import { createRecorder } from "@/domain/recording/create-recorder";
import { createJobs, numberOpenRacks } from "@/domain/recording/open-run-jobs";
import type { Recorder } from "@/domain/recording/recorder";
import { RecordingLoop } from "@/domain/recording/recording-loop";
import type { StoredChange } from "@/domain/recording/recording-writer";
import { withOpenRuns } from "@/domain/recording/with-open-runs";
import { Refusal } from "@/domain/refusal";
import { createAnalysisSource } from "@/infrastructure/sqlite/analysis/analysis-source";
import { deleteBagTest, loadBagTests } from "@/infrastructure/sqlite/bag-test/bag-tests";
import { loadCatalogues } from "@/infrastructure/sqlite/catalogues/catalogues";
import { loadPriceList } from "@/infrastructure/sqlite/catalogues/price-list";
import { loadStored, RELEASED_SETTING } from "@/infrastructure/sqlite/catalogues/stored-value";
import { borrow, type WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import { createExportSource } from "@/infrastructure/sqlite/export/export-source";
import { createRunHistory } from "@/infrastructure/sqlite/history/history-pages";
import { loadJobStore } from "@/infrastructure/sqlite/jobs/job-store";
import { createRackSource } from "@/infrastructure/sqlite/jobs/rack-source";
import {
  createRecordingStore,
  type IdSource,
  loadLeftOver,
} from "@/infrastructure/sqlite/recording/recording-store";
import { createRunArchive } from "@/infrastructure/sqlite/runs/run-archive";
import { createHeldSource } from "@/infrastructure/sqlite/stream/held-powder";

/** The real guns and records, or the demo ones. */
export type Workspace = Catalogues &
  GunActions &
  GroupActions & {
    /** New for each workspace opened, so that nothing cached outlives it. */
    key: string;
    isDemo: boolean;
    /** A change of currency is refused while a run is open. */
    prices: PriceList;
    presets: Presets;
    jobs: Jobs;
    racks: RackSource;
    fleet: Fleet;
    flow: FlowJudge;
    batches: BatchSenders;
    /** Only the demo has it. */
    practice?: Practice;
    recorder: Recorder;
    mender: Mender;
    bagTests: BagTester;
    unassigned: Unassigned;
    /** Entered for the next Start, by gun or group. It outlives the screen that it was typed on. */
    plannedRacks: WritableSignal<Record<string, RackPlan | null>>;
    runs: RunArchive;
    history: RunHistory;
    exports: Exporter;
    readRecord: RecordReader;
    analysis: AnalysisSource;
    onStored(listener: (change: StoredChange) => void): Cancel;
    close(): void;
  };

export type WorkspaceParts = {
  key: string;
  clock: TimeSource;
  tables: WorkspaceTables;
  nextId: IdSource;
  radio: Radio;
  files: OutgoingFiles;
};

/** Whatever else writes to its tables says so through `stored`. */
export async function loadWorkspace(
  parts: WorkspaceParts,
  stored = createEmitter<StoredChange>(),
): Promise<Workspace> {
  const { clock, radio } = parts;
  // Writes still queued in a closed workspace's lists would bring records back after Delete all data.
  const { database, giveBack } = borrow(parts.tables.database);
  const tables = { ...parts.tables, database };
  const catalogues = await loadCatalogues(tables);
  const prices = await loadPriceList(tables, catalogues.powders);
  const presets = createPresets(catalogues, await loadStored(tables, "presets", {}));
  const usualFlows = await loadStored(tables, "usualFlows", {});
  const released = await loadStored(tables, RELEASED_SETTING, NONE_RELEASED);
  const jobs = await loadJobStore(tables, () => stored.emit("runs"));
  // A read or a write that fails is made up for by the next.
  const catchUp = (): Promise<void> => jobs.catchUp().catch(() => undefined);
  stored.on((change) => change === "runs" && catchUp());
  catalogues.powders.watch(() => jobs.followPowders().catch(() => undefined));
  catalogues.groups.watch(() => stored.emit("runs"));
  const archive = createRunArchive(tables, () => catchUp().then(() => stored.emit("runs")));
  const history = createRunHistory(tables);
  const exportSource = createExportSource(tables);
  const store = createRecordingStore(tables, parts.nextId);
  const bagTests = createSignal(await loadBagTests(tables));
  const leftOver = await loadLeftOver(tables);

  // Nothing below reads the disk, so a failure to open leaves no link or timer behind.
  const fleet = createFleet({ radio, pairedGuns: catalogues.pairedGuns, released, clock });
  const flow = createFlowJudge({ ...catalogues, clock, fleet, stored: usualFlows });
  const sources = { ...catalogues, prices, store, jobs, bagTests };
  const needs = { ...sources, clock, fleet, presets, flags: flow.flags, onStored: stored.emit };
  const loop = new RecordingLoop(needs, leftOver);
  const recorder = createRecorder(needs, loop, leftOver);
  recorder.openRuns.watch((runs) => flow.followRacks(runs.map(rackOf)));
  const racks = createRackSource(tables);
  stored.on((change) => change === "runs" && numberOpenRacks(recorder, racks));
  const mending = { ...sources, loop, onMended: () => stored.emit("runs") };
  const batches = createBatchSenders({ groups: catalogues.groups, fleet, presets });

  return {
    ...catalogues,
    ...createGroupActions({ ...catalogues, fleet, recorder, presets, batches }),
    batches,
    ...createGunActions(catalogues, recorder),
    key: parts.key,
    isDemo: tables.isDemo === 1,
    prices: {
      ...prices,
      async update(change, powderPrices) {
        const newCurrency = change.currency && change.currency !== prices.get().currency;
        if (newCurrency && recorder.openRuns.get().length > 0) throw new Refusal("openSession");
        await prices.update(change, powderPrices);
      },
    },
    presets,
    jobs: createJobs(jobs, recorder),
    racks,
    fleet: withTrueFlow(fleet, bagTests),
    flow,
    recorder,
    mender: createMender(mending),
    bagTests: createBagTester({ ...mending, erase: (test) => deleteBagTest(tables, test) }),
    unassigned: createUnassigned(createHeldSource(tables), catalogues.groups),
    plannedRacks: createSignal({}),
    runs: withOpenRuns(archive, recorder),
    analysis: withPresentNames(createAnalysisSource(tables), catalogues),
    history,
    exports: createExporter({
      ...parts,
      ...catalogues,
      recorder,
      jobs,
      history,
      source: exportSource,
    }),
    readRecord: createRecordReader({ marks: archive.marks, samples: exportSource.samples }),
    onStored: stored.on,
    close() {
      recorder.close();
      flow.close();
      fleet.close();
      giveBack();
    },
  };
}
