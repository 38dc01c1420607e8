import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMakeRoute } from '../../hooks/useMakeRoute';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { RunSummary } from '../../types/run';
import Button from '../common/Button';
import RouteNameDialog from '../routes/RouteNameDialog';

interface MakeRouteButtonProps {
  run: RunSummary;
}

export default function MakeRouteButton({ run }: MakeRouteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const makeRoute = useMakeRoute(run.id);
  const [isNaming, setIsNaming] = useState(false);
  const label = t('history.detail.makeRoute');

  return (
    <>
      <Button label={label} accessibilityLabel={label} onPress={() => setIsNaming(true)} />
      {isNaming && (
        <RouteNameDialog
          title={label}
          initialName={run.name ?? ''}
          onSave={makeRoute}
          onChoosePart={(name) => {
            setIsNaming(false);
            navigation.navigate('RoutePart', { runId: run.id, name });
          }}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
