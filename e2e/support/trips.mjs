import { createRequire } from 'node:module';

// Playwright compiles a .js file to CommonJS, whose names an ES module cannot import.
export const syntheticDrive = createRequire(import.meta.url)('../../dev/trips/syntheticDrive.js');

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

/** Delivers the fixes of a finished drive to a phone whose automatic trips are on. */
export function deliverDrive(phone, legs, { startMs, origin }) {
  const { generateLocations, PARKING } = syntheticDrive;
  return phone.page.evaluate(
    (locations) => globalThis.kilomark.adapters.location.deliverLocations(locations),
    generateLocations([...legs, PARKING], { startMs, origin, intervalSeconds: 10 }),
  );
}

export async function turnOnAutoTrips(phone) {
  await phone.openMenuItem('Trips');
  await phone.press(/^Automatic trips/, 'switch');
  await phone.press('Continue');
  await phone.expectText('Automatic trips are on. Routes');
}

/** Keeps the control panel's tab out of a screenshot. It can still be pressed. */
export function hideControlPanel(phone) {
  return phone.page.addStyleTag({ content: '[aria-label="Control panel"] { opacity: 0 }' });
}
