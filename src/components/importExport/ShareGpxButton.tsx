import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useProfile';
import { useRuntime } from '../../hooks/useRuntime';
import { useToastStore } from '../../hooks/useStores';
import { shareRouteGpx, shareRunGpx } from '../../importExport/shareGpx';
import { InvalidValueError } from '../../storage/JsonStore';
import type { RouteRecord } from '../../types/route';
import Button from '../common/Button';
import { getRunTitle } from '../history/runTitle';

type ShareGpxButtonProps = { runId: string } | { route: RouteRecord };

export default function ShareGpxButton(props: ShareGpxButtonProps): ReactElement {
  const { t } = useTranslation();
  const { files, library } = useRuntime();
  const units = useUnits();
  const showError = useToastStore((state) => state.showError);
  const label = t('importExport.share.button');

  async function shareRun(runId: string): Promise<void> {
    const run = await library.loadRun(runId);
    const route = library.getContents().routes.find(({ id }) => id === run.routeId);
    await shareRunGpx(files, run, getRunTitle(run, route, units));
  }

  function shareRoute(route: RouteRecord): Promise<void> {
    const sourceRun = library.getContents().runs.find(({ id }) => id === route.sourceRunId);
    return shareRouteGpx(files, route, sourceRun);
  }

  async function shareGpx(): Promise<void> {
    try {
      if ('route' in props) await shareRoute(props.route);
      else await shareRun(props.runId);
    } catch (error) {
      const cause = error instanceof InvalidValueError ? 'unreadableRun' : 'failed';
      showError(t(`importExport.share.${cause}`), error);
    }
  }

  return <Button variant="secondary" label={label} accessibilityLabel={label} onPress={shareGpx} />;
}
