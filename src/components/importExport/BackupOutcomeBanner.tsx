import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { describeErrorCode } from '../../importExport/FileError';
import type { BackupOutcome } from '../../stores/backupStore';
import Banner from '../common/Banner';
import type { IconName } from '../../sprites/icons';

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

function describeOutcome(outcome: BackupOutcome): OutcomeText {
  switch (outcome.type) {
    case 'backupCreated': {
      const count = outcome.unreadableRunCount;
      const warning = count > 0 && t('backup.unreadableRuns', { count });
      return {
        icon: warning ? 'warning' : 'check',
        sentences: [formatCounts(outcome), warning, t('backup.keepSafe')],
      };
    }
    case 'restoreFinished': {
      const count = outcome.unchangedCount;
      const unchanged = count > 0 && t('backup.restore.unchanged', { count });
      return { icon: 'check', sentences: [formatCounts(outcome), unchanged] };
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
  const { icon, sentences } = describeOutcome(outcome);
  return (
    <Banner
      icon={icon}
      variant={icon === 'check' ? 'accent' : 'inverse'}
      message={t(`backup.outcomes.${outcome.type}`)}
      detail={sentences.filter(Boolean).join(' ')}
    />
  );
}
