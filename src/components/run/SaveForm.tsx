import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useFinishStore, useToastStore } from '../../hooks/useStores';
import { isValidName } from '../../utils/names';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import ConfirmDialog from '../common/ConfirmDialog';
import RouteNameField from '../routes/RouteNameField';

interface SaveFormProps {
  needsRouteName: boolean;
}

/** Belongs in a Screen's footer, which keeps the name and SAVE above the keyboard. */
export default function SaveForm({ needsRouteName }: SaveFormProps): ReactElement {
  const { t } = useTranslation();
  const hasSaveFailed = useFinishStore((state) => state.hasSaveFailed);
  const saveRun = useFinishStore((state) => state.saveRun);
  const discardRun = useFinishStore((state) => state.discardRun);
  const showError = useToastStore((state) => state.showError);
  const [routeName, setRouteName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useBackGuard(routeName !== '', t('finish.saveFirst'));

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (needsRouteName && !isValidName(routeName)) return;
    Keyboard.dismiss();
    await saveRun(needsRouteName ? routeName : undefined);
  }

  async function confirmDiscard(): Promise<void> {
    setIsConfirmingDiscard(false);
    await discardRun().catch((error: unknown) => showError(t('finish.discard.failed'), error));
  }

  return (
    <>
      {hasSaveFailed && (
        <Banner
          icon="warning"
          message={t('finish.saveFailed')}
          detail={t('finish.saveFailedDetail')}
        />
      )}
      {/* A retry uses the submitted name, so an edit after a failure would be lost. */}
      {needsRouteName && !hasSaveFailed && (
        <RouteNameField value={routeName} onChangeText={setRouteName} isSubmitted={isSubmitted} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('finish.discard.action')}
          accessibilityLabel={t('finish.discard.action')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <Button
          label={t('common.save')}
          accessibilityLabel={t('common.save')}
          onPress={submitForm}
        />
      </ButtonRow>
      <ConfirmDialog
        visible={isConfirmingDiscard}
        title={t('finish.discard.title')}
        message={t('finish.discard.message')}
        confirmLabel={t('finish.discard.confirm')}
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
