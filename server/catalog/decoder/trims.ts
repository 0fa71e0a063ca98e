import type { Model } from './models';
import type { Facts } from './patterns';
import { CHRYSLER_GROUP, trimName } from './trimName';

export interface Trim {
  name: string;
  /** The filed words, which can also tell of drive, cab or fuel. */
  filedText: string;
}

// A slash separates trims, except in "w/", "R/T", "3/4" and within brackets.
const SEPARATOR =
  /(?:[,;]| or |(?<!\bw)(?<!\b[a-z](?=\/[a-z]\b))(?<!\b\d(?=\/\d\b))\/)(?![^(]*\))/i;

const OTHER_MARKET = /\((?![^)]*\b(US|Can))[^)]*\b(Mex|Export|BUX)/i;

function listed(texts: string[], model: Model): Trim[] {
  return texts
    .flatMap(text => text.split(SEPARATOR))
    .filter(filedText => !OTHER_MARKET.test(filedText))
    .map(filedText => ({ name: trimName(filedText, model), filedText }));
}

/** "xDrive" needs its "530e" in front; "530xe" is already a whole name. */
const startingWith = (prefix: string, name: string) =>
  name.includes(prefix) || /^(\d{3}|Alpina)/.test(name)
    ? name
    : `${prefix} ${name}`.trim();

/** One entry per trim that the VIN allows, or one without a name. */
export function trimsOf(facts: Facts, model: Model): Trim[] {
  const { trim = [], series = [] } = facts;
  const seriesIsPlatform = CHRYSLER_GROUP.test(model.make);
  const named = (texts: string[]) =>
    listed(texts, model).filter(({ name }) => name);
  const trims = named(trim);
  const lines = seriesIsPlatform ? [] : named(series.slice(0, 1));

  // Porsche files the line ("Turbo") apart from its variant ("Cabriolet").
  const line = model.make === 'Porsche' && lines.length === 1 && lines[0]?.name;
  const found = [trims, lines].find(list => list.length > 0) ?? [
    { name: '', filedText: trim.join(' ') },
  ];
  // What is filed beside the trims, such as "Crew Cab", holds for all of them.
  const remarks = [...trim, ...series.slice(0, 1)].filter(
    text =>
      named([text]).length === 0 || (found === trims && text === series[0]),
  );

  const byName = new Map<string, Trim>();
  for (const entry of found) {
    const name = startingWith(line || model.trimPrefix, entry.name);
    const twin = byName.get(name.toLowerCase());
    byName.set(name.toLowerCase(), {
      name: twin?.name ?? name,
      filedText: [twin?.filedText, entry.filedText, ...remarks].join(' '),
    });
  }
  return [...byName.values()];
}
