import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useAppStore, useToastStore } from '../../hooks/useStores';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';

export default function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deleteAllData = useAppStore((state) => state.deleteAllData);
  const showToast = useToastStore((state) => state.showToast);
  const showError = useToastStore((state) => state.showError);
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    try {
      await deleteAllData();
      showToast(t('settings.deleteAllDone'));
    } catch (error) {
      showError(t('settings.deleteAllFailed'), error);
    }
    setIsConfirming(false);
  }

  return (
    <SettingsGroup title={t('settings.privacy')}>
      <SettingsRow
        label={t('settings.privacyStatement')}
        subtitle={t('settings.privacySummary')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <SettingsRow label={t('settings.deleteAllLabel')} subtitle={t('settings.deleteAllSubtitle')}>
        <Button
          variant="secondary"
          label={t('settings.deleteAll')}
          accessibilityLabel={t('settings.deleteAll')}
          onPress={() => setIsConfirming(true)}
        />
      </SettingsRow>
      <ConfirmDialog
        visible={isConfirming}
        title={t('settings.deleteAllTitle')}
        message={t('settings.deleteAllMessage')}
        confirmLabel={t('settings.deleteAllConfirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </SettingsGroup>
  );
}
