export const welcome = {
  tagline: 'Every session, right to the yen.',
  disclaimerTitle: 'For records only',
  disclaimer:
    'This app records and totals results only. It takes no bets, makes no payouts and gives no win odds.',
  adultsOnly: 'Pachinko and pachislot are for people aged 18 and over. Play within your means.',
  accept: 'I understand',
};
