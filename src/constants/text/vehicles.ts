import { groupDigits } from '@lotlight/domain/numbers';
import type {
  AgeBand,
  VehicleSort,
  VehicleStatus,
} from '@lotlight/domain/vehicle';

const counted = (count: number, noun: string) =>
  `${groupDigits(count)} ${noun}${count === 1 ? '' : 's'}`;

export const statusLabels: Record<VehicleStatus | 'removed', string> = {
  available: 'Available',
  pending: 'Pending',
  sold: 'Sold',
  removed: 'Removed',
};

export const sortLabels: Record<VehicleSort, string> = {
  newest: 'Newest in stock',
  oldest: 'Oldest in stock',
  priceLow: 'Lowest price',
  priceHigh: 'Highest price',
  mileageLow: 'Lowest mileage',
  mileageHigh: 'Highest mileage',
};

export const ageLabels: Record<AgeBand, string> = {
  '0-30': '0–30 days',
  '31-60': '31–60 days',
  '61-90': '61–90 days',
  'over-90': 'Over 90 days',
};

export const inventoryText = {
  title: 'Inventory',
  search: 'Search inventory',
  searchExample: 'Model, color, stock or VIN',
  scan: 'Scan a VIN',
  statusFilter: 'Filter by status',
  all: 'All',
  sort: 'Sort by',
  sortedBy: (sort: string) => `Sort by: ${sort}`,
  onLotFor: (age: string) => `${age} on the lot`,
  showAllAges: 'Show all',
  vehicles: (count: number) => counted(count, 'vehicle'),
  add: 'Add vehicle',

  emptyTitle: 'No vehicles yet',
  emptyForEditor: 'Scan or type a VIN to list your first one.',
  emptyForReader: 'Vehicles will show here as soon as they are added.',
  noMatchTitle: 'No matching vehicles',
  noMatch: (q: string) =>
    `Nothing matches “${q}”. Try fewer words, or the last 6 of the VIN.`,
  noneInFilter: 'No vehicle fits these filters.',
  searchAll: 'Search all vehicles',
  showAll: 'Show all vehicles',
  moreFailed: 'There may be more vehicles than could be loaded.',
  pickTitle: 'Pick a vehicle',
  pickMessage: 'Its photos, specifications and history open here.',

  unknownVinTitle: 'Not in inventory',
  unknownVin: (vin: string) => `No vehicle here has the VIN ${vin}.`,
  addScanned: 'Add this vehicle',

  pickerTitle: 'Choose a vehicle',
  noVehicle: 'No vehicle',
  noneAvailable: 'No vehicle is available. Search for a pending or sold one.',
  keepTyping: 'Search to find the others.',
} as const;

export const vehicleText = {
  noPrice: 'No price',
  days: (count: number) => counted(count, 'day'),
  arrivedToday: 'New today',
  stock: (stockNumber: string) => `#${stockNumber}`,
  onLot: 'On the lot',
  sale: (date: string) => `Sold on ${date}`,
  listedAt: (price: string) => `listed at ${price}`,
  edit: 'Edit',
  photos: 'Photos',
  leads: 'Leads for this vehicle',
  addLead: 'Add lead',
  noFeatures: 'No features listed.',
  allFeatures: (count: number) => `Show all ${count} features`,
  noDescription: 'No description yet.',
  restOffline: 'The rest will load once you’re back online.',
  removedNotice:
    'This vehicle was removed. It’s left out of the inventory and every figure.',
  restore: 'Restore vehicle',
  restored: 'Vehicle restored',
} as const;

export const historyText = {
  title: 'History',
  earlier: 'Show earlier',
  failed: 'The history couldn’t be loaded.',
  created: 'Added to inventory',
  soldAlready: (sale: string) => `Sold for ${sale}`,
  priceChanged: 'Price changed',
  priceLowered: 'Price lowered',
  priceRaised: 'Price raised',
  mileageLowered: 'Mileage lowered',
  mileageRaised: 'Mileage updated',
  marked: (status: string) => `Marked ${status.toLowerCase()}`,
  saleUndone: (status: string) => `Sale undone, now ${status.toLowerCase()}`,
  saleCorrected: 'Sale corrected',
  saleOf: (price: string, date: string) => `${price} on ${date}`,
  was: (value: string) => `Was ${value}`,
  change: (from: string, to: string) => `${from} → ${to}`,
  details: 'Details edited',
  removed: 'Removed from inventory',
  restored: 'Restored to inventory',
  imported: 'Import',
} as const;
