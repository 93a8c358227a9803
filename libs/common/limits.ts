export const LIMITS = {
  events: 10_000,
  title: 80,
  notes: 5000,
  checklistText: 200,
  reminderMessage: 200,
  reminderOffset: 999,
  categoryName: 30,
  firstYear: 1900,
  lastYear: 2150,
  /** Android keeps no more than this many of an app's notifications pending. */
  notifications: 50,
  photoEdge: 1600,
  freeAiRequests: 20,
  backupBytes: 8 * 1024 ** 3,
  backupEntries: 20_000,
  backupJsonBytes: 200 * 1024 ** 2,
  calendarFileBytes: 50 * 1024 ** 2,
} as const;
