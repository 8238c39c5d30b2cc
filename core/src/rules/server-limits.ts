/** The stated limits of accounts and groups, for forms and the server alike. */
export const SERVER_LIMITS = {
  displayNameLength: 20,
  groupNameLength: 40,
  members: 100,
  /** Twice the highest group limit, as a phone may still list groups that it has left. */
  destinations: 20,
  fewestParticipants: 2,
  participants: 10,
  inviteHours: 24,
  wrongCodesPerHour: 10,
  reportsToHide: 3,
} as const;
