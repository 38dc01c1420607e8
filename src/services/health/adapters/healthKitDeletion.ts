import {
  ComparisonPredicateOperator,
  deleteObjects,
  type PredicateWithMetadataKey,
  queryWorkoutSamples,
} from '@kingstinct/react-native-healthkit';
import type { RunSummary } from '../../../types/run';
import { createRecordId } from '../createWorkout';
import {
  canWrite,
  DISTANCE_TYPE,
  HEART_RATE_TYPE,
  MAX_HEART_RATE_COUNT,
  ROUTE_TYPE,
  SYNC_IDENTIFIER_KEY,
  SYNC_VERSION_KEY,
  WORKOUT_TYPE,
} from './healthKitTypes';

function createFilter(runId: string, name: string): { metadata: PredicateWithMetadataKey } {
  return { metadata: { withMetadataKey: SYNC_IDENTIFIER_KEY, value: createRecordId(runId, name) } };
}

/**
 * Deletes what an export with newVersion would not replace: the earlier route, and the heart rates
 * from index newHeartRateCount on.
 */
export async function deleteOutdatedSamples(
  runId: string,
  newVersion: number,
  newHeartRateCount: number,
): Promise<void> {
  const earlierVersionPredicate = {
    withMetadataKey: SYNC_VERSION_KEY,
    operatorType: ComparisonPredicateOperator.lessThan,
    value: newVersion,
  };
  // An app can query its own samples without read access.
  const [earlierWorkout] = await queryWorkoutSamples({
    limit: 1,
    filter: { AND: [createFilter(runId, 'workout'), { metadata: earlierVersionPredicate }] },
  });
  if (!earlierWorkout) return;

  if (canWrite(ROUTE_TYPE)) await deleteObjects(ROUTE_TYPE, { workout: earlierWorkout });
  const surplusFilters = Array.from({ length: MAX_HEART_RATE_COUNT }, (_, index) =>
    createFilter(runId, `heartRate/${index}`),
  ).slice(newHeartRateCount);
  if (surplusFilters.length > 0 && canWrite(HEART_RATE_TYPE)) {
    await deleteObjects(HEART_RATE_TYPE, { OR: surplusFilters });
  }
}

export async function deleteWorkout({ id }: RunSummary): Promise<void> {
  await deleteOutdatedSamples(id, Number.MAX_SAFE_INTEGER, 0);
  if (canWrite(DISTANCE_TYPE)) await deleteObjects(DISTANCE_TYPE, createFilter(id, 'distance'));
  await deleteObjects(WORKOUT_TYPE, createFilter(id, 'workout'));
}
