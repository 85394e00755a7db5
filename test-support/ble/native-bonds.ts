const PAIRING_TIMEOUT_MS = 30_000;

/**
 * The system's side of bonding. `phone.bonds` holds, by serial: `asks` (no bond yet), `held`, or
 * `lost` (the gun has dropped its keys). A gun without an entry needs no bond.
 */
export function createNativeBonds({ clock, phone, log }) {
  const android = phone.os === "android";
  const prompts = new Map();
  const refused = android ? { androidErrorCode: 137 } : { attErrorCode: 15 };

  function answer(serial, confirmed) {
    if (confirmed) phone.bonds[serial] = "held";
    prompts.get(serial)?.(confirmed ? null : refused);
    prompts.delete(serial);
  }

  return {
    answer,
    /** The codes with which a connect to this gun fails, if it does. */
    connectFault: (serial) =>
      phone.bonds[serial] === "lost" && (android ? { attErrorCode: 6 } : { iosErrorCode: 14 }),
    /** Waits for the user where it must, and gives the codes with which the write fails. */
    secure(serial) {
      if (phone.bonds[serial] !== "asks") return null;
      log.prompts += 1;
      return new Promise((resolve) => {
        const stopWaiting = clock.after(PAIRING_TIMEOUT_MS, () => answer(serial, false));
        prompts.set(serial, (fault) => {
          stopWaiting();
          resolve(fault);
        });
      });
    },
  };
}
