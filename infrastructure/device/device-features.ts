import type { DeviceFeatures } from "@/domain/ports/device-features";
import { foreground } from "@/infrastructure/device/foreground";
import { haptics } from "@/infrastructure/device/haptics";
import { outgoingFiles } from "@/infrastructure/device/outgoing-files";
import { createRecordingService } from "@/infrastructure/device/recording-service";
import { createScreenLock } from "@/infrastructure/device/screen-lock";
import { sharePdf } from "@/infrastructure/device/share-pdf";
import { openSystemSettings } from "@/infrastructure/device/system-settings";

export const deviceFeatures: DeviceFeatures = {
  haptics,
  files: outgoingFiles,
  sharePdf,
  wakefulness: {
    keepScreenOn: createScreenLock(foreground),
    keepRunning: createRecordingService(foreground),
  },
  foreground,
  openSystemSettings,
};
