import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useProfile';
import { useImportStore } from '../../hooks/useStores';
import { canOverride, type ImportResult } from '../../importExport/ImportResult';
import { formatDistanceWithUnit, formatDuration } from '../../utils/format';
import { formatRunDate } from '../../utils/formatDate';
import Button from '../common/Button';
import Card from '../common/Card';
import LabelRow from '../common/LabelRow';
import PixelText from '../common/PixelText';

interface UnstoredActivityCardProps {
  result: Extract<ImportResult, { status: 'skipped' | 'fuller' }>;
}

/** A skipped activity or a fuller recording, with the button that stores it after all. */
export default function UnstoredActivityCard({ result }: UnstoredActivityCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const overrideResult = useImportStore((state) => state.overrideResult);
  const { preview, source } = result;
  const name = result.status === 'skipped' ? result.name : null;
  const action = t(`importExport.import.overrides.${result.status}`);

  return (
    <Card>
      <PixelText variant="label" color="muted" numberOfLines={3}>
        {source.fileName}
      </PixelText>
      {name ? <PixelText>{name}</PixelText> : null}
      {preview && (
        <LabelRow
          color="default"
          labels={[
            formatRunDate(preview, 'full'),
            formatDistanceWithUnit(preview.distanceM, units),
            formatDuration(preview.movingMs),
          ]}
        />
      )}
      {canOverride(result) && (
        <Button
          variant="secondary"
          label={action}
          accessibilityLabel={`${action}: ${source.fileName}`}
          onPress={() => overrideResult(result)}
        />
      )}
    </Card>
  );
}
