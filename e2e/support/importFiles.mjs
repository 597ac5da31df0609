import { addDays } from '../../domain/dates.js';

const FUELLY_HEADER =
  'car_name, model, mpg,  odometer, miles, gallons, price, city_percentage, fuelup_date, date_added, tags, notes, missed_fuelup, partial_fuelup, latitude, longitude, brand';

/** Returns a Fuelly export of `fillCount` fills at 30 mpg, newest first, after `extraLines`. */
export function createFuellyExport(fillCount, extraLines = []) {
  const lines = Array.from({ length: fillCount }, (_, index) => {
    const date = addDays('2023-01-07', 9 * index);
    return `"Wagon","Subaru Outback",30,${30_000 + 300 * index},300,10,3.459,50,${date},${date} 10:00:00,"","",0,0,,,"Hilltop"`;
  });
  return [FUELLY_HEADER, ...extraLines, ...lines.reverse()].join('\n');
}

export const FRENCH_SPREADSHEET = [
  'Suivi de la voiture',
  'Jour;Compteur;Essence mise;Montant;Station;Humeur',
  '05/01/2025;50 400;38,5;68,20;Relais du Péage;bonne',
  '02/02/2025;51 000;36;63,90;Relais du Péage;',
  '04/03/2025;51 600;abc;64,10;Les Tilleuls;',
].join('\r\n');

/** Presses `buttonName` and answers the file chooser with `content`. */
export async function chooseFile(phone, name, content, buttonName = 'Choose a file') {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.press(buttonName);
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function openVehicleMenuItem(phone, vehicleName, label) {
  await phone.openVehicle(vehicleName);
  await phone.press('Vehicle menu');
  await phone.press(label);
}
