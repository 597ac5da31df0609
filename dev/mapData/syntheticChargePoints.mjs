import Papa from 'papaparse';
import { createRandom } from '../random.mjs';
import { createPhoneNumber, formatAddress, listLocations } from './syntheticValues.mjs';

const OPERATORS = ['Ampéria', 'Voltéo', 'Watt Ville', 'Borne Bleue'];
const POINT_MODELS = [
  { powerKw: 7.4, plugs: ['2', 'ef'] },
  { powerKw: 22, plugs: ['2'] },
  { powerKw: 22, plugs: ['2'] },
  { powerKw: 50, plugs: ['combo_ccs', 'chademo'] },
  { powerKw: 150, plugs: ['combo_ccs'] },
  { powerKw: 300, plugs: ['combo_ccs'] },
  { powerKw: 0, plugs: ['2'] },
];
const BOOLEAN_SPELLINGS = [
  ['false', 'true'],
  ['False', 'True'],
  ['0', '1'],
];

function createSiteRows(random, location, siteIndex) {
  const operator = random.pickItem(OPERATORS);
  const [falseText, trueText] = random.pickItem(BOOLEAN_SPELLINGS);
  const models = [random.pickItem(POINT_MODELS), random.pickItem(POINT_MODELS)];
  const pointCount = random.getInteger(2, 7);
  const site = {
    nom_operateur: operator,
    telephone_operateur: createPhoneNumber(random),
    nom_enseigne: operator,
    id_station_itinerance: `FRDEMP${siteIndex}`,
    nom_station: `Parking ${location.district}`,
    adresse_station: formatAddress(location),
    coordonneesXY: `[${location.lng}, ${location.lat}]`,
    nbre_pdc: pointCount,
    gratuit: falseText,
    paiement_cb: random.pickItem([falseText, trueText]),
    tarification: random.getBoolean(0.6) ? `0,${random.getInteger(32, 64)} € / kWh` : '',
    condition_acces: random.getBoolean(0.88) ? 'Accès libre' : 'Accès réservé',
    horaires: '24/7',
    date_maj: '2026-12-01',
  };
  return Array.from({ length: pointCount }, (_, pointIndex) => {
    const { powerKw, plugs } = models[pointIndex % models.length];
    const plugFields = ['ef', '2', 'combo_ccs', 'chademo', 'autre'].map((plug) => [
      `prise_type_${plug}`,
      plugs.includes(plug) ? trueText : falseText,
    ]);
    return {
      ...site,
      id_pdc_itinerance: `FRDEME${siteIndex}N${pointIndex}`,
      puissance_nominale: powerKw,
      ...Object.fromEntries(plugFields),
    };
  });
}

function createStatusRow(random, pointRow, nowMs) {
  return {
    id_pdc_itinerance: pointRow.id_pdc_itinerance,
    etat_pdc: random.getBoolean(0.93) ? 'en_service' : 'hors_service',
    occupation_pdc: random.getBoolean(0.5) ? 'libre' : 'occupe',
    horodatage: new Date(nowMs).toISOString(),
  };
}

/** Returns the static and the dynamic IRVE feed. As in the real ones, some sites have no status. */
export function createChargePointFeeds({ cities, countPerCity, nowMs }) {
  const random = createRandom(202);
  const sites = listLocations(random, cities, countPerCity).map((location, siteIndex) =>
    createSiteRows(random, location, siteIndex),
  );
  const statusRows = random
    .pickSubset(sites, 0.75)
    .flat()
    .map((pointRow) => createStatusRow(random, pointRow, nowMs));
  return { chargePoints: Papa.unparse(sites.flat()), availability: Papa.unparse(statusRows) };
}
