import { t } from '../../i18n';
import type { Route } from '../../types/route';
import type { RunSummary } from '../../types/run';

export function getRunTitle(run: RunSummary, route: Route | undefined): string {
  return route?.name ?? run.name ?? t(`history.modes.${run.mode}`);
}
