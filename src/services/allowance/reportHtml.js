import { SCALE_CURRENCY } from '../../../domain/allowance/calculation';
import {
  formatBandRange,
  formatExactDistance,
  formatFormula,
  getExactDecimalCount,
} from '../../../domain/allowance/formula';
import { createFormatter } from '../../../domain/formatting/createFormatter';
import { joinDetails } from '../../../domain/formatting/records';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences';
import { html } from './html';
import { REPORT_STYLES } from './reportStyles';

// A French tax office reads this report, so it is in French, km and euros whatever the user's
// settings. Each label carries its English translation for the person who signs it.

const { formatNumber, formatMoney } = createFormatter('fr-FR', DEFAULT_PREFERENCES);

const VEHICLE_TYPES = { car: 'Automobile', motorcycle: 'Deux-roues', commercial: 'Utilitaire' };
const EMPTY_CELL = '—';
const TRIP_COLUMN_PERCENTS = [7, 13, 38, 26, 16];

const formatEuros = (amountMinor) => formatMoney(amountMinor, SCALE_CURRENCY);
const formatDate = (date) => date.split('-').reverse().join('/');

const renderLabel = (french, english) => html`${french} <small lang="en">${english}</small>`;

const renderNotice = (french, english) =>
  html`<p class="notice">${french}<br /><small lang="en">${english}</small></p>`;

const renderRow = (french, english, value, className = '') =>
  html`<tr class="${className}">
    <th>${renderLabel(french, english)}</th>
    <td>${value}</td>
  </tr>`;

function renderIdentity({ vehicle, year }, user) {
  const { name, plate, type, fuelType, fiscalPower } = vehicle;
  const category = `${VEHICLE_TYPES[type]}${fuelType === 'electric' ? ', 100 % électrique' : ''}`;
  return html`<h2>${renderLabel('Déclarant et véhicule', 'Taxpayer and vehicle')}</h2>
    <table class="details">
      ${[
        renderRow('Nom', 'Name', user.displayName),
        renderRow('Période', 'Period', `Du 01/01/${year} au 31/12/${year}`),
        renderRow('Véhicule', 'Vehicle', name),
        renderRow('Catégorie', 'Category', category),
        renderRow('Immatriculation', 'Plate', plate),
        renderRow('Puissance fiscale (P.6)', 'Fiscal power', fiscalPower && `${fiscalPower} CV`),
      ]}
    </table>`;
}

function renderScale({ scale: { bands, legalReference }, allowance, powerBand }) {
  const renderRange = (_, index) => html`<th>${formatBandRange(bands, index, formatNumber)}</th>`;
  const renderFormula = (band) =>
    html`<td class="${band === allowance.band && 'applied'}">
      ${formatFormula(band, 'd', formatNumber)}
    </td>`;
  return html`<p>
      Barème kilométrique : article 6 B de l’annexe IV au Code général des impôts,
      ${legalReference}.
    </p>
    <table class="scale">
      <thead>
        <tr>
          <th>Puissance</th>
          ${bands.map(renderRange)}
        </tr>
      </thead>
      <tr>
        <td>${powerBand.frenchLabel}</td>
        ${bands.map(renderFormula)}
      </tr>
    </table>`;
}

function renderCalculation(report) {
  const { band, baseMinor, bonusPercent, bonusMinor, totalMinor } = report.allowance;
  const distance = formatExactDistance(report.distanceKm, formatNumber);
  const equation = `${formatFormula(band, distance, formatNumber)} = ${formatEuros(baseMinor)}`;
  const bonusLabel = `Majoration électrique de ${bonusPercent} %`;
  return html`<h2>${renderLabel('Calcul', 'Calculation')}</h2>
    ${renderScale(report)}
    <table class="details">
      ${[
        renderRow('Nombre de trajets', 'Trips', formatNumber(report.trips.length)),
        renderRow('Distance professionnelle (d)', 'Business distance', distance),
        renderRow('Formule appliquée', 'Formula', equation),
        bonusPercent > 0 && renderRow(bonusLabel, 'Electric bonus', formatEuros(bonusMinor)),
        renderRow('Frais kilométriques', 'Allowance', formatEuros(totalMinor), 'total'),
      ]}
    </table>`;
}

function renderNotices({ scale, vehicle, year }) {
  return [
    scale.isProvisional &&
      renderNotice(
        `Montant provisoire : le dernier barème connu est appliqué, dans l’attente de celui des trajets de ${year}.`,
        `Provisional: the latest known scale is used, pending the one for ${year} travel.`,
      ),
    vehicle.type === 'commercial' &&
      renderNotice(
        'Véhicule utilitaire : le barème des automobiles est appliqué ; y avoir droit dépend du statut du déclarant.',
        'The car scale is used for this van; whether it qualifies depends on the taxpayer’s status.',
      ),
  ];
}

/** The table's head repeats on every page, so it names the vehicle and the year. */
function renderTrips({ year, vehicle, trips, distanceKm }) {
  const decimalCount = getExactDecimalCount(trips.map((trip) => trip.distanceKm));
  const renderTrip = (trip, index) =>
    html`<tr>
      <td class="number">${index + 1}</td>
      <td>${formatDate(trip.date)}</td>
      <td>${trip.purpose || EMPTY_CELL}</td>
      <td>${trip.destination || EMPTY_CELL}</td>
      <td class="number">${formatNumber(trip.distanceKm, decimalCount)}</td>
    </tr>`;
  const title = renderLabel('Trajets professionnels', 'Business trips');
  return html`<table class="trips">
    <colgroup>
      ${TRIP_COLUMN_PERCENTS.map((percent) => html`<col style="width: ${percent}%" />`)}
    </colgroup>
    <thead>
      <tr class="caption">
        <td colspan="3"><h2>${title}</h2></td>
        <td colspan="2">${joinDetails(vehicle.name, vehicle.plate, year)}</td>
      </tr>
      <tr>
        <th class="number">N°</th>
        <th>Date</th>
        <th>${renderLabel('Motif', 'Purpose')}</th>
        <th>Destination</th>
        <th class="number">Distance (km)</th>
      </tr>
    </thead>
    ${trips.map(renderTrip)}
    <tr class="total">
      <th colspan="4">Total</th>
      <td class="number">${formatNumber(distanceKm, decimalCount)}</td>
    </tr>
  </table>`;
}

function renderSignature(today) {
  const scope = renderLabel(
    'Péages, stationnement et intérêts d’emprunt non compris.',
    'Tolls, parking and loan interest are not included.',
  );
  const statement = renderLabel(
    'Je certifie l’exactitude de ce relevé et des trajets ci-après.',
    'I certify that this statement and its trips are accurate.',
  );
  return html`<section class="signature">
    <p>${scope}</p>
    <p>${statement}</p>
    <div><span>${renderLabel('Lieu et date', 'Place and date')}</span><span>Signature</span></div>
    <small>Établi avec Kilomark le ${formatDate(today)}.</small>
  </section>`;
}

/** Returns the HTML document of an exportable `report`. It loads no other resource. */
export function renderReportHtml(report, { user, today }) {
  return html`<!doctype html>
    <html lang="fr">
      <head>
        <meta charset="utf-8" />
        <title>Frais kilométriques ${report.year}, ${report.vehicle.name}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <div>
            <h1>Relevé des frais kilométriques</h1>
            <small lang="en">Mileage allowance statement</small>
          </div>
          <div class="year">${report.year}</div>
        </header>
        ${[
          renderIdentity(report, user),
          renderCalculation(report),
          renderNotices(report),
          renderSignature(today),
          renderTrips(report),
        ]}
      </body>
    </html>`.text;
}
