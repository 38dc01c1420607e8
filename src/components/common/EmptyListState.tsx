import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useStores';
import EmptyState, { type EmptyStateProps } from './EmptyState';

type EmptyListStateProps = Pick<EmptyStateProps, 'message' | 'action'>;

/** For a list of runs or routes, which can also be empty because its records failed to load. */
export default function EmptyListState({ message, action }: EmptyListStateProps): ReactElement {
  const { t } = useTranslation();
  const hasUnreadableData = useAppStore((state) => state.unreadableValueCount > 0);
  return hasUnreadableData ? (
    <EmptyState variant="error" message={t('home.unreadableData')} action={action} />
  ) : (
    <EmptyState message={message} action={action} />
  );
}
