export const descriptionText = {
  placeholder: 'What should a buyer know about it?',
  length: (used: string, limit: string) => `${used} / ${limit}`,
  generate: 'Generate with AI',
  generated: 'Written by AI. Check it before you save.',
  undo: 'Undo',
  consent: (dealership: string) => ({
    title: 'Send details to an AI provider?',
    message: `This applies to everyone at ${dealership} until it’s withdrawn in Settings. The VIN and buyers’ details are never sent. Only these are:`,
    points: [
      'Specifications',
      'Features',
      'Mileage',
      'Exterior and interior colors',
    ],
    confirmLabel: 'Accept',
    cancelLabel: 'Decline',
  }),
} as const;
