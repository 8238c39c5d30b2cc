import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import NameForm from '@/components/account/name-form';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { SectionBand } from '@/components/ui/section-band';

import { confirmThenCall } from '@/hooks/server-action';
import { useAccount } from '@/hooks/use-account';
import { deleteAccount, renameAccount, signOut } from '@/hooks/use-sign-in';

import { ask } from '@/lib/ask';
import { showToast } from '@/lib/toast';

/** The account's band and rows, for a flush list. */
const AccountSection = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const [isRenaming, setIsRenaming] = useState(false);

  const handleSignOut = (): Promise<boolean> =>
    confirmThenCall(
      {
        title: t('account.signOutTitle'),
        message: t('account.signOutMessage'),
        label: t('account.signOut'),
      },
      signOut
    );

  const handleDelete = (accountId: string): Promise<boolean> =>
    confirmThenCall(
      {
        title: t('account.deleteTitle'),
        message: t('account.deleteMessage'),
        label: t('common.delete'),
      },
      async () => {
        const { appleRevocation } = await deleteAccount(accountId);
        if (appleRevocation !== 'manual') return showToast(t('account.deleted'));

        await ask({
          title: t('account.deleted'),
          message: t('account.revokeApple'),
          choices: [],
          cancelLabel: t('common.close'),
        });
      }
    );

  return (
    <>
      <SectionBand title={t('account.title')} />
      {user ? (
        <>
          <ListRow
            icon="person-outline"
            title={user.displayName}
            subtitle={t('account.displayName')}
            onPress={() => setIsRenaming(true)}
            testID="account-name"
          />
          <ListRow
            icon="log-out-outline"
            title={t('account.signOut')}
            onPress={handleSignOut}
            testID="sign-out"
          />
          <ListRow
            icon="person-remove-outline"
            title={t('account.delete')}
            onPress={() => handleDelete(user.id)}
            testID="delete-account"
          />
        </>
      ) : (
        <ListRow
          icon="log-in-outline"
          title={t('account.signIn')}
          subtitle={t('account.signedOutHint')}
          onPress={() => navigation.navigate('SignIn')}
          testID="open-sign-in"
        />
      )}
      {user && isRenaming && (
        <Dialog title={t('account.title')} onClose={() => setIsRenaming(false)}>
          <NameForm
            name={user.displayName}
            hint={t('account.displayNameHint')}
            submitLabel={t('common.save')}
            onSubmit={(name) => renameAccount(name).then(() => setIsRenaming(false))}
          />
        </Dialog>
      )}
    </>
  );
};

export default AccountSection;
