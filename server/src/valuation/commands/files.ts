import { formatCount } from '@flipwright/core/money';
import { distinctSales, homeKey, usableSaleOf, type StoredSale, type UsableSale } from '@flipwright/core/properties';
import { readRecords } from '../../imports/records/read-records';
import { AppError } from '../../infra/errors';

/** The usable sales of a file, each once. Nothing is stored. */
export async function readSalesFile(path: string): Promise<UsableSale[]> {
  const sales: StoredSale[] = [];
  let rowCount = 0;
  for await (const { line, record } of readRecords(path)) {
    rowCount++;
    const sale = record && usableSaleOf(record, homeKey(record) ?? `line ${line}`);
    if (sale) sales.push({ ...sale, datasetId: 0 });
  }
  if (sales.length === 0)
    throw new AppError(
      'invalid_input',
      `${path} has no usable sale. Each needs a date, a price, square feet, beds, baths, a home type, a latitude and a longitude.`,
    );
  const usable = distinctSales(sales);
  console.error(`Read ${formatCount(usable.length, 'usable sale')} from ${formatCount(rowCount, 'row')}.`);
  return usable;
}

export function lastSaleDate(sales: readonly UsableSale[]): string {
  return sales.reduce((last, { saleDate }) => (saleDate > last ? saleDate : last), '');
}
