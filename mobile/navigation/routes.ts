import type { GameType } from '@pachinko-ledger/core/schemas/primitives';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Ledger: undefined;
  Count: { sessionId?: string } | undefined;
  Analysis: undefined;
  Groups: undefined;
  Settings: undefined;
};

export type MachineParams = { machineId: string; name: string; gameType: GameType };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `id` is a session's, or `new`. */
  SessionEditor: { id: string; isFinishing?: boolean; date?: string; previousId?: string };
  Stores: undefined;
  StoreDetail: { storeId: string };
  Machines: undefined;
  MachineSetup: MachineParams;
  AnalysisSessions: { axis: string; row: string };
  Import: undefined;
  Backup: undefined;
  About: undefined;
  SignIn: undefined;
  Plans: undefined;
  MemoPublish: MachineParams;
  PublicMemos: MachineParams;
  GroupDetail: { groupId: string };
  GroupRecord: { groupId: string; sessionId: string };
  Feed: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

export type PushedRoute = Exclude<keyof StackRoutes, 'Tabs'>;

// These are the web build's URLs, so none may be a path of the API.
export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Ledger: 'ledger',
  Count: 'count',
  Analysis: 'analysis',
  Groups: 'circles',
  Settings: 'settings',
};

export const STACK_PATHS: Record<PushedRoute, string> = {
  SessionEditor: 'sessions/:id',
  Stores: 'stores',
  StoreDetail: 'stores/:storeId',
  Machines: 'machines',
  MachineSetup: 'machines/:machineId',
  AnalysisSessions: 'analysis/:axis',
  Import: 'settings/import',
  Backup: 'settings/backup',
  About: 'settings/about',
  SignIn: 'sign-in',
  Plans: 'upgrade',
  MemoPublish: 'memos/:machineId/publish',
  PublicMemos: 'memos/:machineId',
  GroupDetail: 'circles/:groupId',
  GroupRecord: 'circles/:groupId/records/:sessionId',
  Feed: 'circles/feed',
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends StackRoutes {}
  }
}
