import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import type { Haptics } from "@/domain/ports/device-features";
import { bestEffort } from "@/infrastructure/device/best-effort";

export const haptics: Haptics = {
  confirm: () => bestEffort(notificationAsync(NotificationFeedbackType.Success)),
  fail: () => bestEffort(notificationAsync(NotificationFeedbackType.Error)),
  alert: () => bestEffort(notificationAsync(NotificationFeedbackType.Warning)),
};
