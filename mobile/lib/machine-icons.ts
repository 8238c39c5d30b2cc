export const MACHINE_ICONS = { slot: 'apps-outline', pachinko: 'disc-outline' } as const;
