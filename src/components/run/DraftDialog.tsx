import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardMessage } from '../../hooks/useDiscardMessage';
import { useDraftRecovery } from '../../hooks/useDraftRecovery';
import type { RecoveredDraft } from '../../storage/DraftRepository';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Dialog from '../common/Dialog';
import DraftSummary from './DraftSummary';
import LocationExplainer from './LocationExplainer';

interface DraftDialogProps {
  draft: RecoveredDraft;
}

/**
 * The confirmation replaces the content of the same modal. Nested modals would close together
 * after DISCARD, and iOS can ignore a dismissal while another is in progress.
 */
export default function DraftDialog({ draft }: DraftDialogProps): ReactElement {
  const { t } = useTranslation();
  const { failure, resumeDraft, saveDraft, discardDraft } = useDraftRecovery(draft);
  const discardMessage = useDiscardMessage(draft.runId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeConfirmation = (): void => setIsConfirming(false);

  const choices = isConfirming
    ? [
        { label: t('finish.discard.confirm'), onPress: discardDraft },
        { label: t('common.cancel'), onPress: closeConfirmation },
      ]
    : [
        { label: t('run.resume'), onPress: resumeDraft },
        { label: t('common.save'), onPress: saveDraft },
        { label: t('finish.discard.action'), onPress: () => setIsConfirming(true) },
      ];

  return (
    <Dialog
      visible
      title={t(isConfirming ? 'finish.discard.title' : 'app.recovery.title')}
      message={isConfirming ? discardMessage : undefined}
      onDismiss={closeConfirmation}
    >
      <DraftSummary draft={draft} />
      {draft.isDamaged && !isConfirming && (
        <Banner variant="accent" icon="warning" message={t('app.recovery.damaged')} />
      )}
      {failure?.kind === 'access' && !isConfirming && <LocationExplainer access={failure.access} />}
      {failure?.kind === 'error' && (
        <Banner variant="accent" icon="warning" message={failure.message} />
      )}
      {choices.map(({ label, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={label}
          accessibilityLabel={label}
          onPress={onPress}
        />
      ))}
    </Dialog>
  );
}
