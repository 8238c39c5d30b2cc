export const settings = {
  places: 'Stores and machines',
  display: 'Display',
  data: 'Your data',
  app: 'This app',
  defaultUnit: 'Default unit',
  language: { label: 'Language', system: 'Device', ja: '日本語', en: 'English' },
  theme: { label: 'Theme', system: 'Device', light: 'Light', dark: 'Dark' },
  link: {
    Stores: {
      title: 'Store balances and rates',
      hint: 'Stored medals and balls, lend and exchange',
    },
    Machines: { title: 'Machine setup', hint: 'Counter buttons and memo fields' },
    Import: { title: 'Import a CSV file', hint: 'From another app or a spreadsheet' },
    Backup: { title: 'Backup and restore', hint: 'Everything on this device in one file' },
    About: { title: 'About', hint: 'Version, data credits and licences' },
  },
  version: 'Version {{version}}',
  credit: {
    machines: {
      title: 'Machine catalog',
      text: 'Names come from the GitHub repositories fatfat17/slot-companion and crownagato-hue/gambling-pwa (both drawn from P-WORLD), mth310-sys/Chappy5 and kazupoke/pachinko-ranking, and from trade news pages. Some names, makers and months, and the readings used for search, were written by a language model and may be wrong.',
    },
    stores: {
      title: 'Store directory',
      text: 'The list comes from the GitHub repository gretschsick-lgtm/mesiuma-site, which took it from DMMぱちタウン. Readings were derived with kuromoji and IPADIC. Some stores have closed and others are missing; you can add your own.',
    },
    font: {
      title: 'Typeface',
      text: 'Spline Sans, © 2021 The Spline Sans Project Authors, under the SIL Open Font License 1.1 (openfontlicense.org).',
    },
    icons: { title: 'Icons', text: 'Ionicons, © Ionic, under the MIT License.' },
  },
};
