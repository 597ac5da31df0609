import { createContext, useContext } from 'react';

/** Holds `{ account, user, vehicles, formatter, today }` while a user is signed in. */
export const AccountContext = createContext(null);

/** Returns the object that every service takes as its first parameter. */
export function useAccount() {
  return useContext(AccountContext).account;
}

export function useUser() {
  return useContext(AccountContext).user;
}

/** Returns every vehicle, each with its derived `odometer` and `access`. */
export function useVehicles() {
  return useContext(AccountContext).vehicles;
}

/** Returns null when the vehicle was deleted or its access revoked. */
export function useVehicle(vehicleId) {
  return useVehicles().find(({ id }) => id === vehicleId) ?? null;
}

export function useFormatter() {
  return useContext(AccountContext).formatter;
}

/** Returns the local date, which is refreshed whenever the app returns to the foreground. */
export function useToday() {
  return useContext(AccountContext).today;
}

export function useIsPremium() {
  return useContext(AccountContext).isPremium;
}
