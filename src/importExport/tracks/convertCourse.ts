import { simplifyRoute } from '../../engine/race/routeGeometry';
import { t } from '../../i18n';
import { createTimestamp } from '../../utils/timestamps';
import { removeExtension } from '../fileNames';
import { type ConversionContext, type ImportItem, shortenName } from '../ImportItem';
import type { Track } from '../Track';
import { ASSUMED_ACCURACY_M } from './trackFixes';

export function convertCourse(track: Track, context: ConversionContext): ImportItem {
  const points = track.points.flatMap(({ position, altM }) =>
    position ? [{ ...position, altM, t: 0, accuracyM: ASSUMED_ACCURACY_M }] : [],
  );
  if (points.length === 0) return { kind: 'rejected', errorCode: 'noTrack' };
  const geometry = simplifyRoute(points);
  if (!geometry) return { kind: 'rejected', errorCode: 'routeTooShort' };
  const name = shortenName(track.name) ?? shortenName(removeExtension(context.fileName));
  const createdAt = createTimestamp(context.nowMs);
  const route = {
    id: context.createId(),
    name: name ?? t('app.defaultRouteName'),
    ...geometry,
    createdAt,
    sourceRunId: null,
    updatedAt: createdAt,
  };
  return { kind: 'route', route, isPartial: track.isPartial };
}
