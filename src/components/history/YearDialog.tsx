import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { YearTotal } from '../../engine/history/monthGroups';
import { useUnits } from '../../hooks/useProfile';
import { formatDistanceWithUnit } from '../../utils/format';
import Button from '../common/Button';
import Dialog from '../common/Dialog';
import LinkRow from '../common/LinkRow';

interface YearDialogProps {
  years: readonly YearTotal[];
  onSelect: (year: number) => void;
  onClose: () => void;
}

/** Visible while mounted. */
export default function YearDialog({ years, onSelect, onClose }: YearDialogProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <Dialog visible title={t('history.years.title')} onDismiss={onClose}>
      {years.map(({ year, runCount, distanceM }) => (
        <LinkRow
          key={year}
          label={String(year)}
          subtitle={[
            t('history.runCount', { count: runCount }),
            formatDistanceWithUnit(distanceM, units, 0),
          ].join(' · ')}
          onPress={() => {
            onSelect(year);
            onClose();
          }}
        />
      ))}
      <Button
        variant="secondary"
        label={t('common.cancel')}
        accessibilityLabel={t('common.cancel')}
        onPress={onClose}
      />
    </Dialog>
  );
}
