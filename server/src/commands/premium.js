import { isCalendarDate } from '../../../domain/dates.js';
import { normalizeEmail } from '../../../domain/preferences.js';
import { findUserByEmail, setUserValues } from '../services/users.js';
import { useDatabase } from './useDatabase.js';

function grantPremium({ dataDirectory }, email, lastDate) {
  if (!isCalendarDate(lastDate)) throw new Error(`LAST_DATE must be YYYY-MM-DD, not '${lastDate}'`);
  return useDatabase(dataDirectory, (database) => {
    const user = findUserByEmail({ database }, normalizeEmail(email));
    if (!user) throw new Error(`No account has the address '${email}'`);
    const premiumUntil = `${lastDate}T23:59:59.999Z`;
    setUserValues({ database }, user.id, { premiumUntil });
    return `${user.email} has Premium until ${premiumUntil}`;
  });
}

export const premiumCommands = {
  'grant-premium': {
    parameters: ['EMAIL', 'LAST_DATE'],
    description: "Sets the last day (UTC) of an account's Premium. A past date ends it.",
    run: grantPremium,
  },
};
