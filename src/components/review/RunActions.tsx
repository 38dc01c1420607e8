import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canMakeRoute, canTrim } from '../../engine/history/runActions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import type { RunSummary } from '../../types/run';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import ShareGpxButton from '../importExport/ShareGpxButton';
import CountButton from './CountButton';
import DeleteButton from './DeleteButton';
import MakeRouteButton from './MakeRouteButton';

interface RunActionsProps {
  run: RunSummary;
  areSamplesReadable: boolean;
}

export default memo(function RunActions({
  run,
  areSamplesReadable,
}: RunActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { deleteRun } = useRuntime().library;

  return (
    <>
      {areSamplesReadable && canMakeRoute(run) && <MakeRouteButton run={run} />}
      {!run.isIndoor && (
        <ButtonRow>
          {areSamplesReadable && canTrim(run) && (
            <Button
              variant="secondary"
              label={t('trim.action')}
              accessibilityLabel={t('trim.action')}
              onPress={() => navigation.navigate('Trim', { runId: run.id })}
            />
          )}
          <CountButton run={run} />
        </ButtonRow>
      )}
      <ButtonRow>
        {!run.isIndoor && <ShareGpxButton runId={run.id} />}
        <DeleteButton
          title={t('history.detail.deleteTitle')}
          message={t('history.detail.deleteMessage')}
          confirmLabel={t('history.detail.deleteConfirm')}
          onDelete={() => deleteRun(run.id)}
        />
      </ButtonRow>
    </>
  );
});
