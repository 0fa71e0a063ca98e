import type { Specs } from '@lotlight/domain/vehicle';
import type { ChangeKey } from '@lotlight/domain/vehicleDifference';

export const fieldLabels: Record<ChangeKey | keyof Specs, string> = {
  vin: 'VIN',
  chassisNumber: 'Chassis number',
  stockNumber: 'Stock number',
  year: 'Year',
  make: 'Make',
  model: 'Model',
  trim: 'Trim',
  specs: 'Specifications',
  body: 'Body',
  engine: 'Engine',
  fuel: 'Fuel',
  transmission: 'Transmission',
  drive: 'Drive',
  doors: 'Doors',
  seats: 'Seats',
  features: 'Features',
  priceCents: 'Price',
  mileage: 'Mileage',
  exteriorColor: 'Exterior color',
  interiorColor: 'Interior color',
  description: 'Description',
  inStockOn: 'In-stock date',
  status: 'Status',
  soldPriceCents: 'Sold price',
  soldAt: 'Sale date',
};

export const vehicleFormText = {
  missingPrice: 'Enter the price, or 0 if it has none yet',
  missingSoldPrice: 'Enter the sold price',
  missingMileage: 'Enter the mileage',
  missingStockNumber: 'Enter a stock number',
  duplicateVin: 'Already in inventory',
  chassisHint: 'For a vehicle whose number isn’t a standard VIN.',
  autoStockNumber: 'Automatic',
  today: 'Today',
  commonMakes: 'Choose a common make',
  makePlaceholder: 'Type it, or pick from the list',
  choicesFor: (label: string) => `${label} choices`,
  narrowedByVin: 'The VIN allows one of these',
  otherFeatures: 'Other',
  customFeature: 'Custom feature',
  customFeatureExample: 'New tires, second key',
  addFeature: 'Add feature',
} as const;

export const editText = {
  title: 'Edit vehicle',
  identity: 'Vehicle',
  save: 'Save',
  saved: 'Changes saved',
  offline:
    'You’re offline, so this can’t be saved yet. What you typed stays here.',
  openDuplicate: 'View vehicle',
  featuresSummary: 'The checklist, and your own',
  undoesSale: 'This undoes the sale. Its price and date stay in the history.',
  duplicate: 'Another vehicle has this number.',
  identitySummary: 'Year, make, model, trim and VIN',
  specsSummary: 'Body, engine, drive and more',

  lowerMileageTitle: 'Lower the mileage?',
  lowerMileageMessage: (from: string, to: string) =>
    `It’s saved as ${from}, and you entered ${to}. The change will show in the vehicle’s history.`,
  lowerMileageConfirm: 'Lower mileage',

  conflictTitle: 'Changed by someone else',
  conflictMessage:
    'This vehicle was saved while you were editing. Choose what to keep.',
  theirs: 'Theirs',
  yours: 'Yours',
  blank: 'Blank',
  saveChoices: 'Save choices',

  remove: 'Remove vehicle',
  removeTitle: 'Remove this vehicle?',
  removeMessage:
    'It leaves the inventory and every figure. You can restore it from the Removed list.',
  removeConfirm: 'Remove',
} as const;

export const saleText = {
  title: 'Mark as sold',
  confirm: 'Confirm sale',
  sold: (price: string) => `Sold for ${price}`,
  soldOn: (price: string, date: string) => `Sold for ${price} on ${date}`,
  alreadySoldTitle: 'Already sold',
  alreadySold: (price: string, date: string) =>
    `This vehicle was already sold for ${price} on ${date}. No second sale was recorded.`,
  statusChanged: (status: string) =>
    `Someone just marked this vehicle as ${status.toLowerCase()}. Confirm again to sell it anyway.`,
  understood: 'Got it',
  discard: {
    title: 'Discard this sale?',
    message: 'The vehicle won’t be marked as sold.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
} as const;
