import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import type { Route } from '../../types/route';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import ShareGpxButton from '../importExport/ShareGpxButton';
import DeleteButton from '../review/DeleteButton';
import RouteNameDialog from './RouteNameDialog';

interface RouteActionButtonsProps {
  route: Route;
}

export default function RouteActionButtons({ route }: RouteActionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { renameRoute, deleteRoute } = useRuntime().library;
  const [isRenaming, setIsRenaming] = useState(false);
  const renameLabel = t('routes.detail.rename');

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={renameLabel}
          accessibilityLabel={renameLabel}
          onPress={() => setIsRenaming(true)}
        />
        <DeleteButton
          title={t('routes.detail.deleteTitle')}
          message={t('routes.detail.deleteMessage')}
          confirmLabel={t('routes.detail.deleteConfirm')}
          onDelete={() => deleteRoute(route.id)}
        />
      </ButtonRow>
      <ShareGpxButton route={route} />
      {isRenaming && (
        <RouteNameDialog
          title={renameLabel}
          initialName={route.name}
          onSave={(name) => renameRoute(route.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
