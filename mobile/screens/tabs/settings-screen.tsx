import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AccountSection from '@/components/account/account-section';
import PlanSection from '@/components/plan/plan-section';
import DisplaySection from '@/components/settings/display-section';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionBand } from '@/components/ui/section-band';
import Disclaimer from '@/components/welcome/disclaimer';

import type { TabProps } from '@/navigation/routes';

type Destination = 'Stores' | 'Machines' | 'Import' | 'Backup' | 'About';

const SettingsScreen = ({ navigation }: TabProps<'Settings'>): ReactElement => {
  const { t } = useTranslation();

  const renderLink = (route: Destination, icon: IconName): ReactElement => (
    <ListRow
      icon={icon}
      title={t(`settings.link.${route}.title`)}
      subtitle={t(`settings.link.${route}.hint`)}
      onPress={() => navigation.navigate(route)}
      testID={`open-${route.toLowerCase()}`}
    />
  );

  return (
    <Screen title={t('common.tabs.Settings')}>
      <ScrollBody isFlush>
        <AccountSection />
        <PlanSection />
        <SectionBand title={t('settings.places')} />
        {renderLink('Stores', 'storefront-outline')}
        {renderLink('Machines', 'grid-outline')}
        <DisplaySection />
        <SectionBand title={t('settings.data')} />
        {renderLink('Import', 'download-outline')}
        {renderLink('Backup', 'archive-outline')}
        <SectionBand title={t('settings.app')} />
        {renderLink('About', 'information-circle-outline')}
        <View className="px-4 pt-4">
          <Disclaimer />
        </View>
      </ScrollBody>
    </Screen>
  );
};

export default SettingsScreen;
