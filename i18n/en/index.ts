import { analysis } from "@/i18n/en/analysis";
import { backup } from "@/i18n/en/backup";
import { bagTest } from "@/i18n/en/bag-test";
import { batch } from "@/i18n/en/batch";
import { common } from "@/i18n/en/common";
import { demo } from "@/i18n/en/demo";
import { devices } from "@/i18n/en/devices";
import { efficiency } from "@/i18n/en/efficiency";
import { exporting } from "@/i18n/en/exporting";
import { flow } from "@/i18n/en/flow";
import { format } from "@/i18n/en/format";
import { groups } from "@/i18n/en/groups";
import { history } from "@/i18n/en/history";
import { jobPage } from "@/i18n/en/job-page";
import { jobs } from "@/i18n/en/jobs";
import { live } from "@/i18n/en/live";
import { mending } from "@/i18n/en/mending";
import { quote } from "@/i18n/en/quote";
import { recipes } from "@/i18n/en/recipes";
import { record } from "@/i18n/en/record";
import { runs } from "@/i18n/en/runs";
import { settings } from "@/i18n/en/settings";
import { shell } from "@/i18n/en/shell";
import { timeline } from "@/i18n/en/timeline";
import { unassigned } from "@/i18n/en/unassigned";

export const english = {
  analysis,
  backup,
  bagTest,
  batch,
  common,
  demo,
  devices,
  efficiency,
  exporting,
  flow,
  format,
  groups,
  history,
  jobPage,
  jobs,
  live,
  mending,
  quote,
  recipes,
  record,
  runs,
  settings,
  shell,
  timeline,
  unassigned,
} as const;
