import { createRequire } from 'node:module';

import { addDays, getLocalDayStartMs, toLocalDate } from '../../domain/dates.js';

// Playwright compiles a .js file to CommonJS, whose names an ES module cannot import.
const { createMove, generateLocations, PARKING } = createRequire(import.meta.url)(
  '../../dev/trips/syntheticDrive.js',
);

const DEPARTURE_MS = 10.5 * 3_600_000;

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

/** Delivers an 18 km drive for each of the last `dayCount` days. Automatic trips must be on. */
export async function deliverDailyDrives(phone, dayCount) {
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo--) {
    const startMs = getLocalDayStartMs(addDays(toLocalDate(Date.now()), -daysAgo)) + DEPARTURE_MS;
    const legs = [0, 50, -30].map((turn) => createMove(6, 60, { heading: daysAgo * 40 + turn }));
    await phone.page.evaluate(
      (locations) => globalThis.kilomark.adapters.location.deliverLocations(locations),
      generateLocations([...legs, PARKING], { startMs, intervalSeconds: 10 }),
    );
  }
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
