export const settingsText = {
  title: 'Settings',
  dealership: 'Dealership',
  account: 'Account',
  leadAlerts: 'Lead alerts',
  leadAlertsDetail: 'Email me about new leads',
  ai: 'AI descriptions',
  aiAllowed: (date: string) => `Allowed at this dealership since ${date}`,
  aiNotAllowed: 'Off. You’ll be asked before any details are sent.',
  withdraw: 'Withdraw consent',
  withdrawTitle: 'Withdraw AI consent?',
  withdrawDetail: (dealership: string) =>
    `No more vehicle details from ${dealership} will go to the AI provider until someone agrees again. Saved descriptions stay.`,
  confirmWithdraw: 'Withdraw',
  withdrawn: 'AI consent withdrawn',
  privacy: 'Privacy',
  version: (version: string) => `Lotlight ${version}`,
} as const;
