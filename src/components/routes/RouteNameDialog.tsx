import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRuntime } from '../../hooks/useRuntime';
import { isValidName } from '../../utils/names';
import Banner from '../common/Banner';
import Dialog from '../common/Dialog';
import FormButtons from '../common/FormButtons';
import LinkRow from '../common/LinkRow';
import RouteNameField from './RouteNameField';

interface RouteNameDialogProps {
  title: string;
  initialName: string;
  /** Receives a valid name. When it rejects, the dialog stays open and shows the failure. */
  onSave: (name: string) => Promise<unknown>;
  /** Offers to make the route of a part of its run. Receives the text that is typed so far. */
  onChoosePart?: (name: string) => void;
  onClose: () => void;
}

/** Visible while mounted. */
export default function RouteNameDialog({
  title,
  initialName,
  onSave,
  onChoosePart,
  onClose,
}: RouteNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { logError } = useRuntime();
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const submitName = useExclusiveAction(async () => {
    setIsSubmitted(true);
    setHasSaveFailed(false);
    if (!isValidName(name)) return;
    try {
      await onSave(name);
      onClose();
    } catch (error) {
      logError(error);
      setHasSaveFailed(true);
    }
  });

  // Only CANCEL discards typed text. Android's back button also closes the keyboard.
  const handleDismiss = name === initialName ? onClose : undefined;

  return (
    <Dialog visible title={title} onDismiss={handleDismiss}>
      <RouteNameField
        autoFocus
        value={name}
        isSubmitted={isSubmitted}
        onChangeText={setName}
        onSubmitEditing={() => void submitName()}
      />
      {hasSaveFailed && <Banner icon="warning" message={t('history.notSaved')} />}
      {onChoosePart && (
        <LinkRow
          label={t('trim.choosePart')}
          subtitle={t('trim.choosePartHint')}
          onPress={() => onChoosePart(name)}
        />
      )}
      <FormButtons submitLabel={t('common.save')} onSubmit={submitName} onCancel={onClose} />
    </Dialog>
  );
}
