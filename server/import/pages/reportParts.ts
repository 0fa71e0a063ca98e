import type { Dealership } from '@lotlight/domain/account';
import { formatMoney, groupDigits } from '@lotlight/domain/numbers';
import { html, type Html } from '../../office/html';
import { card, type Tone } from '../../office/parts';
import { shorten } from '../cells/text';
import { FIELD_LABELS } from '../fields';
import { byMessage, SHOWN_ROWS, type Report, type ShownCar } from '../report';

const LONGEST_ROW_LIST = 40;

const CHANGE_LABELS: Record<string, string> = {
  ...FIELD_LABELS,
  specs: 'Specs',
  sale: 'Sale',
};

const dayFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeZone: 'UTC',
});

export function tally(report: Report, isDone: boolean) {
  const figures: [string, number, Tone][] = [
    [isDone ? 'Added' : 'To add', report.added, 'green'],
    [isDone ? 'Changed' : 'To change', report.updated, 'accent'],
    ['Unchanged', report.unchanged, 'neutral'],
    [isDone ? 'Skipped' : 'To skip', report.skipped.length, 'red'],
  ];
  return html`<dl class="tally">
    ${figures.map(
      ([label, count, tone]) =>
        html`<div class="card tone-${count > 0 ? tone : 'neutral'}">
          <dt>${label}</dt>
          <dd>${groupDigits(count)}</dd>
        </div>`,
    )}
  </dl>`;
}

interface Listing {
  title: string;
  lead?: string;
  headings: Html;
  rows: Html[];
  footer?: Html | false;
}

const listing = ({ title, lead, headings, rows, footer }: Listing) =>
  rows.length > 0 &&
  card({
    title,
    lead,
    body: html`<div
        class="listing"
        role="region"
        aria-label="${title}"
        tabindex="0"
      >
        <table>
          <thead>
            <tr>
              ${headings}
            </tr>
          </thead>
          <tbody>
            ${rows}
          </tbody>
        </table>
      </div>
      ${footer}`,
  });

function carRow(car: ShownCar, currency: string) {
  const { before } = car;
  const price = (cents: number) =>
    cents ? formatMoney(cents, currency) : 'No price';
  const figure = (write: (value: number) => string, now: number, was = now) =>
    html`<td class="figure">
      ${was !== now && html`<del>${write(was)}</del>`} ${write(now)}
    </td>`;
  const numbers = [car.stockNumber && `#${car.stockNumber}`, car.number];
  return html`<tr>
    <td class="row-number">${car.row}</td>
    <th scope="row">${car.title} <span class="secondary">${car.trim}</span></th>
    ${figure(price, car.priceCents, before?.priceCents)}
    ${figure(groupDigits, car.mileage, before?.mileage)}
    <td class="numbers">${numbers.filter(Boolean).join('\n')}</td>
    <td>
      ${
        before
          ? before.otherFields.map(field => CHANGE_LABELS[field]).join(', ')
          : html`<time>${dayFormat.format(new Date(car.inStockOn))}</time>`
      }
    </td>
  </tr>`;
}

export function carListing(
  report: Report,
  kind: 'added' | 'updated',
  { currency, distanceUnit }: Dealership,
) {
  const cars = report.shown[kind];
  return listing({
    title: kind === 'added' ? 'Cars to add' : 'Cars to change',
    lead:
      report[kind] > cars.length
        ? `The first ${cars.length} of ${groupDigits(report[kind])}.`
        : undefined,
    headings: html`<th class="row-number">Row</th>
      <th>Vehicle</th>
      <th class="figure">Price</th>
      <th class="figure">${distanceUnit === 'mi' ? 'Miles' : 'Km'}</th>
      <th>Stock, VIN</th>
      <th>${kind === 'added' ? 'In stock since' : 'Also changes'}</th>`,
    rows: cars.map(car => carRow(car, currency)),
  });
}

/** The skipped rows, then the notes. `fullPath` has all of both. */
export function remarks(report: Report, fullPath: string) {
  const kinds = [
    {
      title: 'Skipped rows',
      heading: 'Reason',
      groups: byMessage(report.skipped),
    },
    { title: 'Worth a look', heading: 'Note', groups: byMessage(report.notes) },
  ];
  return kinds.map(({ title, heading, groups }) =>
    listing({
      title,
      headings: html`<th>Rows</th>
        <th class="wide">${heading}</th>`,
      rows: groups.slice(0, SHOWN_ROWS).map(
        ({ rows, message }) =>
          html`<tr>
            <td class="row-list">${shorten(rows, LONGEST_ROW_LIST)}</td>
            <td class="wide">${message}</td>
          </tr>`,
      ),
      footer:
        (groups.length > SHOWN_ROWS ||
          groups.some(({ rows }) => rows.length > LONGEST_ROW_LIST)) &&
        html`<div class="actions">
          <a class="button" href="${fullPath}">Download the full report</a>
        </div>`,
    }),
  );
}
