import type { Dealership, DistanceUnit } from '@lotlight/domain/account';
import { toStorable } from '@lotlight/domain/fields';
import { LIMITS } from '@lotlight/domain/limits';
import { groupDigits, type Reading } from '@lotlight/domain/numbers';
import { unguardFormula } from '../../export/csv';
import type { Calendar } from '../cells/dates';
import { cleanCell, oneLine, shorten } from '../cells/text';
import { FIELD_LABELS, type Field } from '../fields';

export interface Source {
  index: number;
  heading: string;
  currency: string | undefined;
  distanceUnit: DistanceUnit | undefined;
}

export type Lot = Pick<Dealership, 'currency' | 'distanceUnit' | 'timeZone'>;

/** What holds for every row of a file. */
export interface Habits {
  lot: Lot;
  /** Each field's columns, the preferred one first. */
  sources: Map<Field, Source[]>;
  calendar: Calendar;
  currencyMarks: string[];
  dotsGroup: boolean;
  /** The unit that the owner says the mileages are in. */
  statedUnit: DistanceUnit | undefined;
  /** Lotlight wrote the file, so its text needs no tidying. */
  verbatim: boolean;
}

/** Reads one row by field, and gathers what there is to say about it. */
export class RowReader {
  readonly habits: Habits;
  /** Reasons to skip the row. */
  readonly problems: string[] = [];
  readonly notes: string[] = [];
  readonly #cells: string[];

  constructor(cells: string[], habits: Habits) {
    this.#cells = cells;
    this.habits = habits;
  }

  /** The first value, other than zero or empty, among a field's columns. */
  read<T>(
    field: Field,
    parse: (text: string, source: Source) => Reading<T>,
    errors = this.problems,
  ): T | undefined {
    for (const source of this.habits.sources.get(field) ?? []) {
      const cell = this.#cells[source.index] ?? '';
      const text = this.habits.verbatim
        ? unguardFormula(toStorable(cell)).trim()
        : cleanCell(cell);
      if (!text) {
        continue;
      }
      const { value, problem } = parse(text, source);
      const encodingError =
        text.includes('\ufffd') &&
        `${source.heading} has characters that can't be read. Choose the file's encoding, or save it as CSV UTF-8`;
      if (problem) {
        errors.push(encodingError || `${source.heading}: ${problem}`);
        return undefined;
      }
      if (encodingError) {
        this.notes.push(encodingError);
      }
      if (value) {
        return value;
      }
    }
    return undefined;
  }

  /** Text as `tidy` leaves it, cut to the field's limit with a note. */
  text(field: Field, limit: number, tidy: (text: string) => string) {
    const text = this.read(field, cell => ({
      value: this.habits.verbatim ? cell : tidy(cell),
    }));
    if (text && text.length > limit) {
      this.notes.push(
        `${FIELD_LABELS[field]} was cut to ${groupDigits(limit)} characters`,
      );
    }
    return text && shorten(text, limit);
  }

  line(field: Field, spell = (text: string) => text) {
    return this.text(field, LIMITS.shortText, text => spell(oneLine(text)));
  }
}
