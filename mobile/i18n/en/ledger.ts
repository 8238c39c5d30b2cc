export const ledger = {
  addSession: 'Add a session',
  empty: 'No sessions yet',
  lifetime: 'Lifetime balance',
  row: {
    invest: 'In {{amount}}',
    out: 'Out {{amount}}',
    gap: 'Gap {{amount}}',
    inProgress: 'In progress',
    linked: 'Moved machines',
    counted: 'Has counts',
  },
};
