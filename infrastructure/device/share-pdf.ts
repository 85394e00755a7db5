import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import type { SharePdf } from "@/domain/ports/device-features";
import { newOutgoingFolder, shareFrom } from "@/infrastructure/device/outgoing-files";

/** In points. Android takes its margins from the page's own style, and iOS from here. */
const A4 = { width: 595, height: 842, margins: { left: 36, right: 36, top: 36, bottom: 36 } };

export const sharePdf: SharePdf = async (name, html, anchor) => {
  const printed = new File((await printToFileAsync({ html, ...A4 })).uri);
  // It is printed under a random name, in a folder that Delete all data does not clear.
  const folder = newOutgoingFolder();
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  await printed.move(file);
  await shareFrom(folder, file, { mimeType: "application/pdf", UTI: "com.adobe.pdf", anchor });
};
