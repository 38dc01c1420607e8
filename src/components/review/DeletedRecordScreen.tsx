import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';

const KEY_PREFIXES = { run: 'history.detail', route: 'routes.detail' } as const;

interface DeletedRecordScreenProps {
  kind: keyof typeof KEY_PREFIXES;
}

/** Replaces a screen whose run or route was deleted while it was open. */
export default function DeletedRecordScreen({ kind }: DeletedRecordScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const goBack = (): void => navigation.goBack();
  const label = t('history.goBack');
  return (
    <Screen title={t(`${KEY_PREFIXES[kind]}.title`)} onBack={goBack}>
      <EmptyState
        message={t(`${KEY_PREFIXES[kind]}.missing`)}
        action={{ label, accessibilityLabel: label, onPress: goBack }}
      />
    </Screen>
  );
}
