import { account } from '@/i18n/ja/account';
import { analysis } from '@/i18n/ja/analysis';
import { common } from '@/i18n/ja/common';
import { counter } from '@/i18n/ja/counter';
import { editor } from '@/i18n/ja/editor';
import { file } from '@/i18n/ja/file';
import { group } from '@/i18n/ja/group';
import { ledger } from '@/i18n/ja/ledger';
import { machine } from '@/i18n/ja/machine';
import { memo } from '@/i18n/ja/memo';
import { picker } from '@/i18n/ja/picker';
import { plan } from '@/i18n/ja/plan';
import { settings } from '@/i18n/ja/settings';
import { store } from '@/i18n/ja/store';
import { welcome } from '@/i18n/ja/welcome';

export const ja = {
  account,
  analysis,
  common,
  counter,
  editor,
  file,
  group,
  ledger,
  machine,
  memo,
  picker,
  plan,
  settings,
  store,
  welcome,
};
