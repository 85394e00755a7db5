import { openFleet } from "@/composition/open-fleet";
import type { TimeSource } from "@/core/clock";
import { type Cancel, createEmitter, createSignal, type WritableSignal } from "@/core/signal";
import { type BatchDesks, createBatchDesks } from "@/domain/batch/batch-desk";
import { createGroupActions, type GroupActions } from "@/domain/batch/group-actions";
import { createDeviceActions, type DeviceActions } from "@/domain/catalogue/device-actions";
import { createPresets, type Presets } from "@/domain/catalogue/presets";
import { createExporter, type Exporter } from "@/domain/export/exporter";
import type { Fleet } from "@/domain/guns/fleet";
import type { Practice } from "@/domain/guns/practice";
import type { AnalysisSource } from "@/domain/ports/analysis-source";
import type { Catalogues, PriceList } from "@/domain/ports/catalogue";
import type { OutgoingFiles } from "@/domain/ports/device-features";
import type { Radio } from "@/domain/ports/gun-link";
import type { RunArchive } from "@/domain/ports/run-archive";
import type { RunHistory } from "@/domain/ports/run-history";
import type { StoredChange } from "@/domain/recording/batch-writer";
import { openRecorder } from "@/domain/recording/open-recorder";
import type { RackPlan, Recorder } from "@/domain/recording/recorder";
import { withOpenRuns } from "@/domain/recording/with-open-runs";
import { Refusal } from "@/domain/refusal";
import { createAnalysisSource } from "@/infrastructure/sqlite/analysis-source";
import { loadCatalogues } from "@/infrastructure/sqlite/catalogues";
import { borrow, type Realm } from "@/infrastructure/sqlite/database";
import { createExportSource } from "@/infrastructure/sqlite/export-source";
import { createRunHistory } from "@/infrastructure/sqlite/history-pages";
import { loadPriceList } from "@/infrastructure/sqlite/price-list";
import { createRecordingStore, type IdSource } from "@/infrastructure/sqlite/recording-store";
import { createRunArchive } from "@/infrastructure/sqlite/run-archive";
import { loadStored } from "@/infrastructure/sqlite/stored-value";

/** The real guns and records, or the demo ones. */
export type Workspace = Catalogues &
  DeviceActions &
  GroupActions & {
    /** New for each workspace opened, so that nothing cached outlives it. */
    key: string;
    isDemo: boolean;
    /** A change of currency is refused while a run is open. */
    prices: PriceList;
    presets: Presets;
    fleet: Fleet;
    batches: BatchDesks;
    /** Only the demo has it. */
    practice?: Practice;
    recorder: Recorder;
    /** Entered for the next Start, by gun or group. It outlives the screen that it was typed on. */
    plannedRacks: WritableSignal<Record<string, RackPlan | null>>;
    runs: RunArchive;
    history: RunHistory;
    exports: Exporter;
    analysis: AnalysisSource;
    onStored(listener: (change: StoredChange) => void): Cancel;
    close(): void;
  };

export type WorkspaceParts = {
  key: string;
  clock: TimeSource;
  realm: Realm;
  nextId: IdSource;
  radio: Radio;
  files: OutgoingFiles;
};

export async function openWorkspace(parts: WorkspaceParts): Promise<Workspace> {
  const { clock, radio } = parts;
  // Writes still queued in a closed workspace's lists would bring records back after Delete all data.
  const { database, giveBack } = borrow(parts.realm.database);
  const realm = { ...parts.realm, database };
  const stored = createEmitter<StoredChange>();
  const catalogues = await loadCatalogues(realm);
  const prices = await loadPriceList(realm, catalogues.powders);
  const presets = createPresets(catalogues, await loadStored(realm, "presets", {}));
  const archive = createRunArchive(realm, () => stored.emit("runs"));
  const store = createRecordingStore(realm, parts.nextId);
  const leftOpen = await store.loadOpenRuns();

  // Nothing below reads the disk, so a failure to open leaves no link or timer behind.
  const fleet = openFleet({ radio, devices: catalogues.devices, clock });
  const recorder = openRecorder(
    {
      ...catalogues,
      clock,
      fleet,
      prices,
      presets,
      store,
      jobDefaults: archive.jobDefaults,
      onStored: stored.emit,
    },
    leftOpen,
  );
  const batches = createBatchDesks({ groups: catalogues.groups, fleet, presets });

  return {
    ...catalogues,
    ...createGroupActions({ ...catalogues, fleet, recorder, presets, batches }),
    batches,
    ...createDeviceActions(catalogues, recorder),
    key: parts.key,
    isDemo: realm.isDemo === 1,
    prices: {
      ...prices,
      async update(change, powderPrices) {
        const newCurrency = change.currency && change.currency !== prices.get().currency;
        if (newCurrency && recorder.openRuns.get().length > 0) throw new Refusal("openSession");
        await prices.update(change, powderPrices);
      },
    },
    presets,
    fleet,
    recorder,
    plannedRacks: createSignal({}),
    runs: withOpenRuns(archive, recorder),
    analysis: createAnalysisSource(realm),
    history: createRunHistory(realm),
    exports: createExporter({ ...parts, recorder, source: createExportSource(realm) }),
    onStored: stored.on,
    close() {
      recorder.close();
      fleet.close();
      giveBack();
    },
  };
}
