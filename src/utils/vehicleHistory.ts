import type { VehicleEvent } from '@lotlight/domain/vehicle';
import { fieldLabels } from '../constants/text/vehicleForm';
import { historyText, statusLabels } from '../constants/text/vehicles';
import { formatAskingPrice } from './askingPrice';
import type { DealershipFormat } from './dealershipFormat';

const labels: Record<string, string> = fieldLabels;

/** A line of a car's history, in words. */
export function describeEvent(
  event: VehicleEvent,
  format: DealershipFormat,
): { title: string; detail?: string } {
  const from = event.fromValue ?? 0;
  const to = event.toValue ?? 0;
  const formatPrice = (cents: number) => formatAskingPrice(cents, format);
  const sale = event.soldAt
    ? historyText.saleOf(
        format.money(event.soldPriceCents ?? 0),
        format.date(event.soldAt),
      )
    : '';

  switch (event.type) {
    case 'created':
      return {
        title: historyText.created,
        detail: sale ? historyText.soldAlready(sale) : formatPrice(to),
      };
    case 'price': {
      const moved =
        to < from ? historyText.priceLowered : historyText.priceRaised;
      return {
        title: from && to ? moved : historyText.priceChanged,
        detail: historyText.change(formatPrice(from), formatPrice(to)),
      };
    }
    case 'mileage':
      return {
        title:
          to < from ? historyText.mileageLowered : historyText.mileageRaised,
        detail: historyText.change(format.distance(from), format.distance(to)),
      };
    case 'status': {
      const status = statusLabels[event.toStatus ?? 'available'];
      return event.fromStatus === 'sold'
        ? {
            title: historyText.saleUndone(status),
            detail: historyText.was(sale),
          }
        : {
            title: historyText.marked(status),
            detail:
              sale ||
              historyText.was(
                statusLabels[event.fromStatus ?? 'available'].toLowerCase(),
              ),
          };
    }
    case 'sale':
      return {
        title: historyText.saleCorrected,
        detail:
          from === to ? sale : historyText.change(format.money(from), sale),
      };
    case 'details':
      return {
        title: historyText.details,
        detail: event.fields.map(field => labels[field] ?? field).join(', '),
      };
    default:
      return { title: historyText[event.type] };
  }
}
