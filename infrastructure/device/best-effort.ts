/** For comforts that a device may lack or refuse, such as a vibration: the app goes on without. */
export async function bestEffort(attempt: Promise<unknown>): Promise<void> {
  await attempt.catch(() => undefined);
}
