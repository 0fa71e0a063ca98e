export const dockText = {
  Dashboard: 'Dashboard',
  Inventory: 'Inventory',
  Leads: 'Leads',
  Settings: 'Settings',
  add: 'New vehicle',
  withCount: (tab: string, count: number) => `${tab}, ${count} new`,
} as const;
