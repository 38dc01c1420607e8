import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';

interface DeletedRecordScreenProps {
  title: string;
  message: string;
  onBack: () => void;
}

/** Replaces a detail screen whose run or route was deleted while it was open. */
export default function DeletedRecordScreen({
  title,
  message,
  onBack,
}: DeletedRecordScreenProps): ReactElement {
  const { t } = useTranslation();
  const label = t('history.goBack');
  return (
    <Screen title={title} onBack={onBack}>
      <EmptyState
        message={message}
        action={{ label, accessibilityLabel: label, onPress: onBack }}
      />
    </Screen>
  );
}
