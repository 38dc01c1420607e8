import type { ReactElement } from 'react';
import { useProfileStore } from '../../hooks/useStores';
import { t } from '../../i18n';
import { describeErrorCode } from '../../importExport/FileError';
import type { IconName } from '../../sprites/icons';
import type { BackupOutcome } from '../../stores/backupStore';
import type { Profile } from '../../types/profile';
import Banner from '../common/Banner';

interface BackupOutcomeBannerProps {
  outcome: BackupOutcome;
}

interface OutcomeText {
  icon: IconName;
  sentences: (string | false)[];
}

function formatCounts(counts: { runCount: number; routeCount: number }): string {
  const runs = t('history.runCount', { count: counts.runCount });
  return `${runs}, ${t('importExport.routeCount', { count: counts.routeCount })}.`;
}

function describeOutcome(outcome: BackupOutcome, profile: Profile): OutcomeText {
  switch (outcome.type) {
    case 'backupCreated':
      return { icon: 'check', sentences: [formatCounts(outcome), t('backup.keepSafe')] };
    case 'backupIncomplete':
      return { icon: 'warning', sentences: [formatCounts(outcome), t('backup.incompleteHelp')] };
    case 'restoreFinished': {
      const count = outcome.unchangedCount;
      const unchanged = count > 0 && t('backup.restore.unchanged', { count });
      return {
        icon: 'check',
        sentences: [
          formatCounts(outcome),
          unchanged,
          !profile.healthExport && t('backup.restore.healthExportOff'),
          !profile.heartRateDevice && t('backup.restore.noStrap'),
        ],
      };
    }
    case 'backupFailed':
      return { icon: 'warning', sentences: [t('backup.failedHelp')] };
    case 'restoreCancelled':
      return { icon: 'warning', sentences: [t('backup.restore.cancelledHelp')] };
    case 'restoreFailed':
      return { icon: 'warning', sentences: [describeErrorCode(outcome.errorCode)] };
  }
}

export default function BackupOutcomeBanner({ outcome }: BackupOutcomeBannerProps): ReactElement {
  const profile = useProfileStore((state) => state.profile);
  const { icon, sentences } = describeOutcome(outcome, profile);
  return (
    <Banner
      icon={icon}
      variant={icon === 'check' ? 'accent' : 'inverse'}
      message={t(`backup.outcomes.${outcome.type}`)}
      detail={sentences.filter(Boolean).join(' ')}
    />
  );
}
