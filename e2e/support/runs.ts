import { type App, plainText } from "@/e2e/support/app";

export const storedRun = (app: App, runId = 1) =>
  app.inPage((rig, id) => rig.workspace().runs.get(id), runId);

export const textOf = (app: App, testId: string) => () =>
  plainText(app.page.getByTestId(testId).filter({ visible: true }).first());
