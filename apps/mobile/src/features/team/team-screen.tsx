import { Redirect, router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../services';
import { IconButton, LargeHeader, Screen, spacing, TabStrip } from '../../ui';
import { CompanyTab } from './members/company-tab';
import { AlertsTab } from './overview/alerts-tab';
import { TravellersTab } from './overview/travellers-tab';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation(['safety', 'companies', 'documents']);
  const { isManager } = useCurrentUser().account;
  const [selectedTab, setSelectedTab] = useState<'alerts' | 'travellers' | 'company'>('alerts');
  if (!isManager) return <Redirect href="/" />;

  const headerActions = (
    <>
      <IconButton
        icon={CloudUpload}
        accessibilityLabel={t('documents:upload.title')}
        onPress={() => router.push('/upload-document')}
      />
      <IconButton
        icon={Plus}
        variant="primary"
        accessibilityLabel={t('form.newAlert')}
        onPress={() => router.push('/issue-alert')}
      />
    </>
  );
  return (
    <Screen>
      <LargeHeader title={t('companies:team')} actions={headerActions} />
      <TabStrip
        tabs={[
          { key: 'alerts', icon: ShieldAlert, label: t('team.overview') },
          { key: 'travellers', icon: Luggage, label: t('team.travelling') },
          { key: 'company', icon: Building, label: t('companies:company') },
        ]}
        selectedKey={selectedTab}
        onSelect={setSelectedTab}
      />
      <View style={styles.tabContent}>
        {selectedTab === 'alerts' && <AlertsTab onShowTravellers={() => setSelectedTab('travellers')} />}
        {selectedTab === 'travellers' && <TravellersTab />}
        {selectedTab === 'company' && <CompanyTab />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ tabContent: { flex: 1, paddingTop: spacing.sm } });
