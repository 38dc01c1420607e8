import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { computeDistanceM } from '../../engine/geo/distance';
import { useUnits } from '../../hooks/useProfile';
import type { Coordinate } from '../../types/geo';
import type { Route } from '../../types/route';
import { formatDistanceWithUnit } from '../../utils/format';
import { formatDistanceToStart } from '../../utils/formatRace';
import Card from '../common/Card';
import LabelRow from '../common/LabelRow';
import PixelText from '../common/PixelText';
import RunMap from '../map/RunMap';

const MIN_MAP_HEIGHT = 140;

interface CoursePreviewProps {
  route: Route;
  position: Coordinate | null;
}

export default function CoursePreview({ route, position }: CoursePreviewProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const labels = [formatDistanceWithUnit(route.lengthM, units)];
  if (position) {
    labels.push(formatDistanceToStart(computeDistanceM(position, route.points[0]), units));
  }

  return (
    <Card style={styles.card}>
      <PixelText role="heading" variant="title">
        {route.name}
      </PixelText>
      <LabelRow labels={labels} />
      <RunMap
        course={route.points}
        runner={position}
        accessibilityLabel={t('routes.map', { name: route.name })}
        style={styles.map}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
});
