import type { SpecChoices } from '@lotlight/domain/vinSpecs';

/** Offered when the VIN does not narrow a spec down. Worded as decoded ones are. */
export const COMMON_SPECS: SpecChoices = {
  body: [
    'SUV',
    'Sedan',
    'Pickup',
    'Hatchback',
    'Coupe',
    'Minivan',
    'Van',
    'Wagon',
    'Convertible',
  ],
  fuel: [
    'Gasoline',
    'Hybrid',
    'Electric',
    'Diesel',
    'Plug-in Hybrid',
    'Flex Fuel',
  ],
  transmission: ['Automatic', 'CVT', 'Manual'],
  drive: ['FWD', 'AWD', '4WD', 'RWD'],
  doors: [2, 3, 4, 5],
  seats: [2, 4, 5, 6, 7, 8],
};

export const FEATURE_GROUPS = [
  {
    name: 'Comfort',
    features: [
      'Leather seats',
      'Heated seats',
      'Ventilated seats',
      'Power seats',
      'Memory seats',
      'Third-row seating',
      'Heated steering wheel',
      'Dual-zone climate',
      'Keyless entry',
      'Push-button start',
      'Remote start',
      'Cruise control',
    ],
  },
  {
    name: 'Technology',
    features: [
      'Apple CarPlay',
      'Android Auto',
      'Bluetooth',
      'Navigation',
      'Premium audio',
      'Satellite radio',
      'Wireless charging',
      'Wi-Fi hotspot',
      'Head-up display',
      'Rear entertainment',
    ],
  },
  {
    name: 'Safety',
    features: [
      'Backup camera',
      '360° camera',
      'Parking sensors',
      'Blind-spot monitor',
      'Lane-keep assist',
      'Adaptive cruise',
      'Emergency braking',
      'Cross-traffic alert',
    ],
  },
  {
    name: 'Exterior',
    features: [
      'Sunroof',
      'Panoramic roof',
      'Alloy wheels',
      'LED headlights',
      'Fog lights',
      'Power liftgate',
      'Roof rails',
      'Tow package',
      'Running boards',
      'Bed liner',
    ],
  },
];

/** Paint and upholstery, as data about cars rather than part of the theme. */
export const SWATCHES = {
  Black: '#111214',
  White: '#F4F4F1',
  Silver: '#C3C7CC',
  Gray: '#70757C',
  Blue: '#2558B8',
  Red: '#C0232E',
  Green: '#2F6B47',
  Brown: '#6B4631',
  Beige: '#DCCDB0',
  Tan: '#BE9263',
  Gold: '#C8A548',
  Orange: '#E2702A',
  Yellow: '#F0CB2E',
  Purple: '#5E3A8C',
} as const;

export type SwatchName = keyof typeof SWATCHES;

export const EXTERIOR_SWATCHES: SwatchName[] = [
  'Black',
  'White',
  'Silver',
  'Gray',
  'Blue',
  'Red',
  'Green',
  'Brown',
  'Beige',
  'Gold',
  'Orange',
  'Yellow',
  'Purple',
];

export const INTERIOR_SWATCHES: SwatchName[] = [
  'Black',
  'Gray',
  'Beige',
  'Tan',
  'Brown',
  'Red',
  'White',
];

/** Other words for a swatch, as makers name their colours. */
export const SWATCH_SYNONYMS: Partial<Record<SwatchName, string[]>> = {
  Black: ['ebony', 'onyx', 'obsidian'],
  Gray: ['grey', 'charcoal', 'graphite', 'granite', 'gunmetal'],
  Blue: ['navy'],
  Red: ['burgundy', 'maroon', 'crimson', 'ruby'],
  Brown: ['bronze', 'mocha', 'espresso'],
  Beige: ['ivory', 'cream', 'sand', 'parchment'],
  Tan: ['saddle', 'camel'],
  Gold: ['champagne'],
};
