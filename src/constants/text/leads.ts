import type { ContactWay, LeadStatus } from '@lotlight/domain/lead';

export const leadStatusLabels: Record<LeadStatus, string> = {
  new: 'New',
  contacted: 'Contacted',
  qualified: 'Qualified',
  won: 'Won',
  lost: 'Lost',
};

export const contactLabels: Record<ContactWay, string> = {
  call: 'Call',
  text: 'Text',
  email: 'Email',
};

export const leadListText = {
  title: 'Leads',
  add: 'Add lead',
  forVehicle: 'For this vehicle',
  search: 'Search leads',
  searchHint: 'Name, phone or email',
  tabs: 'Leads by status',
  mine: 'Mine',
  due: 'Follow-up due',
  pick: {
    title: 'No lead open',
    message: 'Choose one from the list to work on it here.',
  },
  none: {
    title: 'No inquiries yet',
    message:
      'Inquiries from your website and listing sites arrive here by themselves. You can add callers and visitors too.',
  },
  noneForCar: {
    title: 'No inquiries yet',
    message: 'Nobody has asked about this vehicle so far.',
  },
  noMatch: {
    title: 'No matching leads',
    message: 'Try part of a name, an email address or a phone number.',
  },
  noneDue: {
    title: 'Nothing due',
    message: 'Leads show here on their follow-up date.',
  },
  noneNew: {
    title: 'All caught up',
    message: 'The next inquiry will appear here as it arrives.',
  },
  noneIn: (status: LeadStatus, mine: boolean) => ({
    title: `No ${status} leads${mine ? ' of yours' : ''}`,
    message: mine
      ? 'Turn off Mine to see everyone’s.'
      : `Leads move here when you mark them ${status}.`,
  }),
} as const;

export const leadText = {
  title: 'Lead',
  edit: 'Edit lead',
  waiting: (duration: string) => `Waiting ${duration}`,
  justArrived: 'Waiting <1m',
  dueToday: 'Due today',
  overdue: 'Overdue',
  followUpOn: (date: string) => `Follow up ${date}`,
  noCar: 'No vehicle',
  notInStock: 'Not in inventory',
  asksAbout: 'Asked about · not in your inventory',
  openCar: 'View vehicle',
  chooseCar: 'Choose the one this buyer wants',
  tradeIn: 'Trade-in',
  details: 'Other details',
  carTaken: {
    pending: 'A sale of this vehicle is pending.',
    sold: 'This vehicle has been sold.',
  },
  noPhone: 'No phone number',
  noEmail: 'No email address',
  mailSubject: (car: string) => `Your inquiry about the ${car}`,
  showAll: 'Show all',
  showLess: 'Show less',

  notOnDevice: 'Not available on this device',
  notLogged: {
    call: 'No connection, so the call wasn’t logged.',
    text: 'No connection, so the text wasn’t logged.',
    email: 'No connection, so the email wasn’t logged.',
  },
  logAgain: 'Try again',

  status: 'Status',
  followUp: 'Follow up',
  followUpChoices: [
    { days: 1, label: 'Tomorrow' },
    { days: 3, label: '3 days' },
    { days: 7, label: '1 week' },
  ],
  pickDate: 'Date',
  assignee: 'Assigned to',
  nobody: 'Nobody',
  you: (name: string) => `${name} (you)`,

  activity: 'Activity',
  timelineFailed: 'Couldn’t load this lead’s history.',
  note: 'Note',
  noteHint: 'What was said, what happens next',
  addNote: 'Add note',

  erase: 'Erase buyer’s details',
  eraseQuestion: {
    title: 'Erase this buyer’s details?',
    message:
      'Their name, phone, email, messages and trade-in, and your notes, are removed from every lead of theirs at this dealership. The leads still count in your figures. This can’t be undone.',
    confirmLabel: 'Erase',
  },
  erased: (leads: number) =>
    `Details erased from ${leads === 1 ? 'this lead' : `${leads} leads`}`,
  erasedOn: (date: string) => `This buyer’s details were erased on ${date}.`,
} as const;

export const activityText = {
  arrived: (source: string) =>
    source ? `Inquiry from ${source}` : 'Inquiry received',
  entered: 'Lead added',
  inquiry: 'Wrote again',
  call: 'Called',
  text: 'Texted',
  email: 'Emailed',
  note: 'Note',
  erased: 'Details erased',
  moved: (from: LeadStatus, to: LeadStatus) =>
    `Moved from ${leadStatusLabels[from]} to ${leadStatusLabels[to]}`,
  assigned: (name: string) => (name ? `Assigned to ${name}` : 'Unassigned'),
} as const;

export const leadFormText = {
  name: 'Name',
  phone: 'Phone',
  email: 'Email',
  vehicle: 'Vehicle',
  chooseVehicle: 'Choose from inventory',
  chosenVehicle: 'A vehicle from inventory',
  source: 'How they reached you',
  sources: ['Walk-in', 'Phone call', 'Referral', 'Online'],
  message: 'What they’re looking for',
  save: 'Save lead',
} as const;
