const MB = 1024 * 1024;

/** Every stated limit. docs/limits.md lists them for users. */
export const LIMITS = {
  priceCents: 10_000_000 * 100,
  mileage: 2_000_000,
  earliestYear: 1886,
  latestYear: 2100,
  shortText: 120,
  stockNumber: 40,
  description: 4_000,
  features: 300,
  featureLength: 200,
  doors: 10,
  seats: 99,
  searchLength: 200,
  cursor: 4_000,
  cursorDays: 2,
  clockSkewSeconds: 300,
  pageSize: 30,
  largestPage: 500,

  photosPerVehicle: 30,
  photoEdge: 1_600,
  photoQuality: 0.8,
  photoBytes: 25 * MB,
  photoPixels: 64_000_000,
  photosWaiting: 100,
  photoRetries: 3,

  generatedWords: 150,
  generationSeconds: 18,
  generationBytes: MB,

  importBytes: 60 * MB,
  importUnpackedBytes: 100 * MB,
  importZipEntries: 2_000,
  importRows: 50_000,
  importColumns: 500,
  importCells: 4_000_000,
  importRowLength: 250_000,

  email: 254,
  leadMessage: 20_000,
  note: 4_000,
  intakeBytes: 2 * MB,
  labelledLines: 5_000,
  leadsPerMessage: 200,
  mailBytes: 10 * MB,
  mailConnections: 100,
  redeliveryDays: 30,
  liveStreamMinutes: 15,

  shortestPassword: 12,
  longestPassword: 200,
  sessionTokenHours: 12,
  idleSessionDays: 30,
  officeSessionHours: 12,
  invitationDays: 7,
  mailedCodeDigits: 8,
  mailedCodeMinutes: 15,
  mailedCodeTries: 5,
  googleSignInMinutes: 15,
  googleCodeMinutes: 2,
  knownNetworkDays: 90,
  waitingSignIns: 200,

  requestBytes: MB / 4,
  idempotencyKey: 200,
  idempotencyDays: 30,
  headerSeconds: 20,
  requestSeconds: 300,
  silentRequestSeconds: 60,

  databaseConnectSeconds: 5,
  silentDatabaseSeconds: 3,
  idleTransactionSeconds: 60,
  silentWorkerSeconds: 30,
  jobRetryMinutes: 5,
  jobTries: 1_000,
  drainSeconds: 30,
} as const;

export interface Rate {
  count: number;
  seconds: number;
}

export const RATES = {
  messagesPerDealership: { count: 600, seconds: 600 },
  descriptionsPerDealership: { count: 60, seconds: 3_600 },
  importsPerDealership: { count: 100, seconds: 3_600 },
  wrongPasswords: { count: 10, seconds: 900 },
  wrongPasswordsPerAccount: { count: 30, seconds: 900 },
  wrongPasswordsOnceWary: { count: 2, seconds: 900 },
  wrongPasswordsPerNetwork: { count: 100, seconds: 900 },
  signInsPerNetworkOnceWary: { count: 1, seconds: 1 },
  mailedCodes: { count: 4, seconds: 3_600 },
  mailedCodesPerAccount: { count: 12, seconds: 3_600 },
  recoveriesPerNetwork: { count: 200, seconds: 900 },
  googleSignInsPerNetwork: { count: 300, seconds: 900 },
  invitationsPerDealership: { count: 100, seconds: 3_600 },
} as const satisfies Record<string, Rate>;
