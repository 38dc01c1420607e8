import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useToastStore } from '../../hooks/useStores';
import { shareRouteGpx, shareRunGpx } from '../../importExport/shareGpx';
import { InvalidValueError } from '../../storage/JsonStore';
import type { RouteRecord } from '../../types/route';
import Button from '../common/Button';

type ShareGpxButtonProps = { runId: string } | { route: RouteRecord };

export default function ShareGpxButton(props: ShareGpxButtonProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useRuntime();
  const { loadRun } = useRuntime().library;
  const showError = useToastStore((state) => state.showError);
  const label = t('importExport.share.button');

  async function shareGpx(): Promise<void> {
    try {
      if ('route' in props) await shareRouteGpx(files, props.route);
      else await shareRunGpx(files, await loadRun(props.runId));
    } catch (error) {
      const cause = error instanceof InvalidValueError ? 'unreadableRun' : 'failed';
      showError(t(`importExport.share.${cause}`), error);
    }
  }

  return <Button variant="secondary" label={label} accessibilityLabel={label} onPress={shareGpx} />;
}
