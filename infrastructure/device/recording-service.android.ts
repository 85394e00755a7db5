import { PermissionsAndroid, Platform } from "react-native";
import service from "react-native-background-actions";
import { createQueue } from "@/core/queue";
import type { Foreground, RecordingNotice, Wakefulness } from "@/domain/ports/device-features";
import { bestEffort } from "@/infrastructure/device/best-effort";

const ANDROID_13 = 33;
const START_LIMIT_MS = 15_000;

function wording(notice: RecordingNotice): { taskTitle: string; taskDesc: string } {
  return { taskTitle: notice.title, taskDesc: notice.text };
}

/** Resolves only once the service is in the foreground: stopping it sooner crashes the app. */
function start(notice: RecordingNotice): Promise<void> {
  let limit: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    // A late refusal is silent: the task just never begins.
    limit = setTimeout(() => reject(new Error("The service did not begin")), START_LIMIT_MS);
    const task = (): Promise<void> => {
      resolve();
      // The library answers a task's end with a stop, which could hit a newer service.
      return new Promise(() => undefined);
    };
    service
      .start(task, {
        ...wording(notice),
        taskName: "recording",
        taskIcon: { name: "recording_notice", type: "drawable" },
        foregroundServiceType: ["connectedDevice"],
      })
      .catch(reject);
  }).finally(() => clearTimeout(limit));
}

export function createRecordingService(foreground: Foreground): Wakefulness["keepRunning"] {
  let wanted: RecordingNotice | null = null;
  let running = false;
  let posted: RecordingNotice | null = null;
  let askedToNotify = false;
  const inTurn = createQueue();

  /** The service runs whatever the answer; a refusal only hides its notice. */
  async function askToNotify(): Promise<void> {
    if (askedToNotify || Number(Platform.Version) < ANDROID_13) return;
    askedToNotify = true;
    await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
    posted = null;
    catchUp();
  }

  async function step(): Promise<void> {
    if (!running) {
      // Android refuses a start from out of sight.
      if (!wanted || !foreground.isInFront()) return;
      posted = wanted;
      await start(wanted);
      running = true;
      bestEffort(askToNotify());
    } else if (!wanted) {
      await service.stop();
      running = false;
    } else if (wanted.title !== posted?.title || wanted.text !== posted.text) {
      posted = wanted;
      await service.updateNotification(wording(wanted));
    }
  }

  function catchUp(): void {
    bestEffort(inTurn(step));
  }

  // A start that was not allowed is tried again on each return to the app.
  foreground.onChange((inFront) => {
    if (inFront) catchUp();
  });

  return (notice) => {
    wanted = notice;
    catchUp();
  };
}
