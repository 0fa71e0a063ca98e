export const stepText = {
  vin: {
    title: 'Identify the vehicle',
    lead: 'Start with its VIN, or enter it manually.',
  },
  specs: {
    title: 'Check the specs',
    lead: 'Correct anything that’s off. All are optional.',
  },
  features: {
    title: 'Choose features',
    lead: 'Tap what it has, or add your own at the end.',
  },
  details: {
    title: 'Price and details',
    lead: 'Only price and mileage are needed.',
  },
  description: {
    title: 'Describe it',
    lead: 'Write it yourself, or let AI make a start.',
  },
  photos: {
    title: 'Add photos',
    lead: 'They upload once the vehicle is saved.',
  },
} as const;

export const wizardText = {
  position: (step: number, count: number) =>
    `Add vehicle · Step ${step} of ${count}`,
  progress: 'Progress',
  next: 'Next',
  summary: 'Ready to list',
  features: (count: number) =>
    `${count || 'No'} ${count === 1 ? 'feature' : 'features'}`,
  save: 'Save vehicle',
  saved: 'Vehicle added',
  offline:
    'You’re offline. The draft stays on this device until you can save it.',
  draftKept: 'Draft kept on this device',
  resumed: 'Continuing your draft.',
  startOver: 'Start over',
  discardDraft: 'Discard draft',
  discard: {
    title: 'Discard this draft?',
    message: 'Everything entered for this vehicle will be deleted.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep draft',
  },
  replaceTitle: 'Replace your draft?',
  replaceMessage: (draft: string) =>
    `You haven’t finished adding ${draft ? `the ${draft}` : 'another vehicle'}. Starting on this one discards that draft.`,
} as const;

export const vinText = {
  scan: 'Scan VIN',
  scanHint:
    'The barcode is on the driver’s door frame or under the windshield.',
  placeholder: 'Or type it here',
  decode: 'Decode',
  manual: 'Enter manually',
  useVin: 'Use a VIN instead',
  valid: 'Valid VIN',
  unknownVehicle: 'Unknown vehicle',
  options: 'Model and trim',
  noTrim: 'Not in this VIN. Add it if you know it.',
  correct: 'Edit year, make, model or trim',
  unknownMake:
    'We don’t know this manufacturer. Pick the make and enter the model.',
  sharedMake: 'Several makes share this code. Pick one and enter the model.',
  unknownModel:
    'There are no specifications for this VIN. Enter the model yourself.',
  lookupFailed:
    'Couldn’t load the specifications. Try again, or enter them yourself.',
  removedDuplicate: 'Already in inventory, but removed. Open it to restore it.',
} as const;
