import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/useProfile';
import { useSyncStore } from '../../hooks/useStores';
import { hasWatchApp } from '../../services/watchLink/WatchLink';
import { formatDate } from '../../utils/formatDate';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';
import SwitchRow from '../common/SwitchRow';

export default function WatchSettings(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStore((state) => state.status);
  const count = useSyncStore((state) => state.queuedCount);
  const lastSyncAt = useSyncStore((state) => state.lastSyncAt);
  const [recordOnWatch, setRecordOnWatch] = useSetting('recordOnWatch');

  return (
    <SettingsGroup title={t('watch.title')}>
      <SettingsRow
        label={t(`watch.status.${status}.label`)}
        subtitle={t(`watch.status.${status}.help`)}
      />
      {hasWatchApp(status) && (
        <>
          <SwitchRow
            label={t('watch.recordOnWatch.label')}
            subtitle={t(recordOnWatch ? 'watch.recordOnWatch.on' : 'watch.recordOnWatch.off')}
            value={recordOnWatch}
            onValueChange={setRecordOnWatch}
          />
          <SettingsRow
            label={t('watch.queue')}
            subtitle={count === 0 ? t('watch.emptyQueue') : t('watch.queuedCount', { count })}
          />
          <SettingsRow
            label={t('watch.lastSync')}
            subtitle={
              lastSyncAt ? formatDate(Date.parse(lastSyncAt), 'dateTime') : t('watch.neverSynced')
            }
          />
        </>
      )}
    </SettingsGroup>
  );
}
