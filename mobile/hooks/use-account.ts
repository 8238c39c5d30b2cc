import { useAccountState, type AccountState } from '@/state/account-state';

export { storeEntitlements, useAccountState } from '@/state/account-state';

export const useAccount = (): AccountState => useAccountState();

export const useAccountId = (): string | undefined => useAccountState(({ user }) => user?.id);
