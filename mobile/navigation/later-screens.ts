// Everything but the Ledger, as one piece of code that loads after the first screen is shown.
import '@/navigation/sign-in-redirect';

export { default as Count } from '@/screens/tabs/count-screen';
export { default as Analysis } from '@/screens/tabs/analysis-screen';
export { default as Groups } from '@/screens/tabs/groups-screen';
export { default as Settings } from '@/screens/tabs/settings-screen';
export { default as SessionEditor } from '@/screens/session/session-editor-screen';
export { default as Stores } from '@/screens/store/stores-screen';
export { default as StoreDetail } from '@/screens/store/store-detail-screen';
export { default as Machines } from '@/screens/machine/machines-screen';
export { default as MachineSetup } from '@/screens/machine/machine-setup-screen';
export { default as AnalysisSessions } from '@/screens/analysis/analysis-sessions-screen';
export { default as Import } from '@/screens/file/import-screen';
export { default as Backup } from '@/screens/file/backup-screen';
export { default as About } from '@/screens/account/about-screen';
export { default as SignIn } from '@/screens/account/sign-in-screen';
export { default as Plans } from '@/screens/plan/plans-screen';
export { default as MemoPublish } from '@/screens/machine/memo-publish-screen';
export { default as PublicMemos } from '@/screens/machine/public-memos-screen';
export { default as GroupDetail } from '@/screens/group/group-detail-screen';
export { default as GroupRecord } from '@/screens/group/group-record-screen';
export { default as Feed } from '@/screens/group/feed-screen';
export { default as Disclaimer } from '@/screens/account/disclaimer-screen';
export { startBackgroundWork } from '@/hooks/background-work';
export { default as LaterProviders } from '@/screens/later-providers';
