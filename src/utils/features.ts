import { FEATURE_GROUPS } from '../constants/vehicleChoices';

const COMMON = FEATURE_GROUPS.flatMap(group => group.features);

// An imported "HEATED SEATS" ticks "Heated seats".
const sameAs = (feature: string) => (other: string) =>
  other.toLowerCase() === feature.toLowerCase();

export const hasFeature = (features: string[], feature: string) =>
  features.some(sameAs(feature));

export const customFeatures = (features: string[]) =>
  features.filter(feature => !hasFeature(COMMON, feature));

export const withFeatures = (features: string[], added: string[]) =>
  added.reduce(
    (all, feature) => (hasFeature(all, feature) ? all : [...all, feature]),
    features,
  );

export const withoutFeatures = (features: string[], dropped: string[]) =>
  features.filter(feature => !hasFeature(dropped, feature));

/** The features in a typed or pasted list. The comma of "7,500 lb" parts nothing. */
export const readFeatures = (typed: string) =>
  typed
    .split(/[;\n]|,(?!\d{3}\b)/)
    .map(feature => feature.trim())
    .filter(Boolean)
    .map(feature => COMMON.find(sameAs(feature)) ?? feature);
