import type { SharePdf } from "@/domain/ports/device-features";

/** expo-print would print the app itself here. The browser's dialog saves this frame as a PDF. */
export const sharePdf: SharePdf = async (name, html) => {
  document.getElementById("paper")?.remove();
  const frame = Object.assign(document.createElement("iframe"), { id: "paper", title: name });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};
