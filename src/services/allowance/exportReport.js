import { listReportRows } from '../../../domain/allowance/reportRows';
import { toLocalDate } from '../../../domain/dates';
import { CSV_MIME, writeCsv } from '../export/csv';
import { getUser } from '../profile';
import { renderReportHtml } from './reportHtml';
import { PAGE } from './reportStyles';

function getFileName({ year, vehicle }, extension) {
  return `Mileage allowance ${year} ${vehicle.plate || vehicle.name}.${extension}`;
}

export function shareReportCsv(account, report) {
  return account.adapters.files.shareBytes({
    content: writeCsv(listReportRows(report)),
    fileName: getFileName(report, 'csv'),
    mime: CSV_MIME,
  });
}

export async function shareReportPdf(account, report) {
  const { clock, printer } = account.adapters;
  const user = await getUser(account);
  await printer.sharePdf({
    html: renderReportHtml(report, { user, today: toLocalDate(clock.now()) }),
    page: PAGE,
    fileName: getFileName(report, 'pdf'),
  });
}
