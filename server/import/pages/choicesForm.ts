import { parseOrRefuse } from '@lotlight/domain/errors';
import type { FastifyRequest } from 'fastify';
import { selectField } from '../../office/forms';
import { html } from '../../office/html';
import { card } from '../../office/parts';
import type { Column } from '../columns/layout';
import { choicesSchema, FIELD_LABELS, type Choices } from '../fields';
import type { ImportOutcome } from '../tables';

const optionsOf = (labels: Record<string, string>) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

const FIELD_OPTIONS = optionsOf({ '': 'Leave out', ...FIELD_LABELS });

const HABITS = [
  {
    name: 'dateOrder',
    label: 'Date order',
    hint: 'For dates like 01/02/2026.',
    labels: {
      '': 'As the file shows',
      'month-first': 'Month first',
      'day-first': 'Day first',
    },
  },
  {
    name: 'distanceUnit',
    label: "The file's mileage unit",
    hint: "Converted if it isn't your dealership's.",
    labels: { '': 'As the file shows', mi: 'Miles', km: 'Kilometers' },
  },
  {
    name: 'encoding',
    label: 'Encoding',
    hint: 'Change it if accents look wrong.',
    labels: { '': 'Unicode (UTF-8)', 'windows-1252': 'Western (Windows)' },
  },
] as const;

const columnName = (index: number) => `column${index}`;

export function choicesCards(
  request: FastifyRequest,
  columns: Column[],
  choices: Choices,
  showsAll: boolean,
) {
  const fieldsWhere = (test: (column: Column) => unknown) =>
    columns.flatMap((column, index) =>
      test(column)
        ? selectField(request, {
            name: columnName(index),
            label: column.heading,
            hint: column.examples.join(' · ') || 'Empty in the first rows',
            value: column.field ?? '',
            options: FIELD_OPTIONS,
          })
        : [],
    );
  const unread = fieldsWhere(({ field }) => !showsAll && !field);
  const habits = HABITS.map(({ labels, ...habit }) =>
    selectField(request, {
      ...habit,
      value: choices[habit.name],
      options: optionsOf(labels),
    }),
  );
  return [
    card({
      title: 'Columns',
      lead: 'What each column of the file holds. Your corrections are remembered for the next file like it.',
      body: html`<div class="mapping">
          ${fieldsWhere(({ field }) => showsAll || field)}
        </div>
        ${
          unread.length > 0 &&
          html`<details class="unread">
            <summary>Left out (${unread.length})</summary>
            <div class="mapping">${unread}</div>
          </details>`
        }`,
    }),
    card({
      title: 'Dates, units and text',
      body: html`<div class="mapping">${habits}</div>`,
    }),
  ];
}

/** The choices on a posted preview, if they differ from those that it showed. */
export function correctedChoices(
  posted: Record<string, unknown>,
  { columns: shown, obstacle }: ImportOutcome,
  before: Choices,
) {
  const { columns, ...habits } = parseOrRefuse(choicesSchema, {
    ...Object.fromEntries(
      HABITS.map(({ name }) => [name, posted[name] || undefined]),
    ),
    columns: shown.map(
      ({ field }, index) => (posted[columnName(index)] ?? field) || null,
    ),
  });
  const keepsColumns =
    !obstacle && shown.every(({ field }, index) => field === columns?.[index]);
  const keepsHabits = HABITS.every(({ name }) => habits[name] === before[name]);
  return keepsColumns && keepsHabits
    ? undefined
    : { ...habits, columns: keepsColumns ? before.columns : columns };
}
