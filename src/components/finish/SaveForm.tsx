import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isNearlyEmpty } from '../../engine/history/finishedRun';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useDiscardMessage } from '../../hooks/useDiscardMessage';
import { useUnits } from '../../hooks/useProfile';
import { useFinishStore, useToastStore } from '../../hooks/useStores';
import type { RunSummary } from '../../types/run';
import { formatDistanceWithUnit, formatDuration } from '../../utils/format';
import { isValidName } from '../../utils/names';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import ConfirmDialog from '../common/ConfirmDialog';
import RouteNameField from '../routes/RouteNameField';

interface SaveFormProps {
  run: RunSummary;
  needsRouteName: boolean;
}

/** Belongs in a Screen's footer, which keeps the name and SAVE above the keyboard. */
export default function SaveForm({ run, needsRouteName }: SaveFormProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const discardMessage = useDiscardMessage(run.id);
  const hasSaveFailed = useFinishStore((state) => state.hasSaveFailed);
  const saveRun = useFinishStore((state) => state.saveRun);
  const discardRun = useFinishStore((state) => state.discardRun);
  const showError = useToastStore((state) => state.showError);
  const [routeName, setRouteName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [question, setQuestion] = useState<'save' | 'discard' | null>(null);
  useBackGuard(routeName !== '', t('finish.saveFirst'));

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (needsRouteName && !isValidName(routeName)) return;
    Keyboard.dismiss();
    if (isNearlyEmpty(run) && !hasSaveFailed) setQuestion('save');
    else await saveRun(needsRouteName ? routeName : undefined);
  }

  async function confirmSave(): Promise<void> {
    setQuestion(null);
    await saveRun();
  }

  async function confirmDiscard(): Promise<void> {
    setQuestion(null);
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
          onPress={() => setQuestion('discard')}
        />
        <Button
          label={t('common.save')}
          accessibilityLabel={t('common.save')}
          onPress={submitForm}
        />
      </ButtonRow>
      <ConfirmDialog
        visible={question === 'save'}
        title={t('finish.nearlyEmpty.title')}
        message={t('finish.nearlyEmpty.message', {
          distance: formatDistanceWithUnit(run.distanceM, units),
          time: formatDuration(run.movingMs),
        })}
        confirmLabel={t('finish.nearlyEmpty.confirm')}
        onConfirm={confirmSave}
        onCancel={() => setQuestion(null)}
      />
      <ConfirmDialog
        visible={question === 'discard'}
        title={t('finish.discard.title')}
        message={discardMessage}
        confirmLabel={t('finish.discard.confirm')}
        onConfirm={confirmDiscard}
        onCancel={() => setQuestion(null)}
      />
    </>
  );
}
