import { t } from '../../i18n';
import type { Route } from '../../types/route';
import type { RunSummary } from '../../types/run';

export function getModeLabel(run: RunSummary): string {
  return t(`history.modes.${run.mode}`);
}

export function getRunTitle(run: RunSummary, route: Route | undefined): string {
  return route?.name ?? run.name ?? getModeLabel(run);
}
