import { account } from '@/i18n/en/account';
import { analysis } from '@/i18n/en/analysis';
import { common } from '@/i18n/en/common';
import { counter } from '@/i18n/en/counter';
import { editor } from '@/i18n/en/editor';
import { file } from '@/i18n/en/file';
import { group } from '@/i18n/en/group';
import { ledger } from '@/i18n/en/ledger';
import { machine } from '@/i18n/en/machine';
import { memo } from '@/i18n/en/memo';
import { picker } from '@/i18n/en/picker';
import { plan } from '@/i18n/en/plan';
import { settings } from '@/i18n/en/settings';
import { store } from '@/i18n/en/store';
import { welcome } from '@/i18n/en/welcome';

export const en = {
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
