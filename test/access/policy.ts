/**
 * Who ought to reach what, written apart from what the routes declare. The first
 * match counts, and a route that matches nothing fails until it is placed here.
 */
const POLICY = [
  [/^GET \/(health|privacy|openapi\.json|open\/.*)$/, 'public'],
  [/^POST \/intake\/:key$/, 'public'],
  [/ \/auth\/(login|refresh|(forgot|reset)-password|google\/\w+)$/, 'public'],
  [/ \/(auth\/logout|me)\b/, 'signedIn'],
  [
    / \/office\/(assets|sign-in|google|(forgot|reset)-password|invitation|ready)\b/,
    'public',
  ],
  [/ \/office\b/, 'office'],
  [/^GET \/(vehicles|vin)\b/, 'member'],
  [/ \/vehicles\/:id\/photos\b/, 'managePhotos'],
  [/ \/(vehicles|ai|dealerships\/:id\/ai-consent)\b/, 'editVehicles'],
  [/ \/leads\/:id\/erase$/, 'owner'],
  [/ \/leads\b/, 'workLeads'],
  [/^GET \/dashboard$/, 'viewDashboard'],
  [/^GET \/live$/, 'member'],
];

export const policyFor = route =>
  POLICY.find(([pattern]) => pattern.test(route.name))?.[1];

const NOTHING = { editVehicles: false, workLeads: false, viewDashboard: false };

/** Each kind of employee, and what they meet beyond being a signed-in member. */
export const EMPLOYEES = [
  {
    name: 'manager',
    role: 'manager',
    meets: ['editVehicles', 'workLeads', 'viewDashboard'],
  },
  { name: 'salesperson', role: 'sales', meets: ['workLeads', 'viewDashboard'] },
  { name: 'no permissions', role: 'manager', permissions: NOTHING, meets: [] },
  ...Object.keys(NOTHING).map(permission => ({
    name: `only ${permission}`,
    role: 'sales',
    permissions: { ...NOTHING, [permission]: true },
    meets: [permission],
  })),
];
