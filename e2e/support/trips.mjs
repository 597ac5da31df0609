/** The phone settings that show the control panel, through which these helpers act. */
export const WITH_CONTROL_PANEL = { showsControlPanel: true };

/** Replays the 12 km town drive, and leaves the control panel open on its notification. */
export async function replayTownDrive(phone) {
  await phone.press('Control panel');
  await phone.press(/^Replay a 12 km town drive/);
  await phone.getByText(/rip recorded: 12\.0\skm/).waitFor({ timeout: 30_000 });
}

/** Changes the location stand-in as the system's Settings would, then returns to the app. */
export function setLocationAccess(phone, access) {
  return phone.page.evaluate((state) => {
    const { appState, location } = globalThis.kilomark.adapters;
    location.store.setState(state);
    appState.enterForeground();
  }, access);
}
