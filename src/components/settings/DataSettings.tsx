import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useBackupStore, useFileTaskStore } from '../../hooks/useStores';
import type { FileTaskKind } from '../../stores/fileTaskStore';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';
import BackupOutcomeBanner from '../importExport/BackupOutcomeBanner';
import FileTaskProgress from '../importExport/FileTaskProgress';

const TEXT_KEY_PREFIXES = {
  import: 'importExport.import',
  backup: 'backup',
  restore: 'backup.restore',
} as const;

export default function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const activeKind = useFileTaskStore((state) => state.activeKind);
  const outcome = useBackupStore((state) => state.outcome);
  const shareBackup = useBackupStore((state) => state.shareBackup);
  const restoreFromFile = useBackupStore((state) => state.restoreFromFile);

  function renderStatus(kind: FileTaskKind): ReactElement | null {
    if (kind === activeKind) return <FileTaskProgress kind={kind} />;
    return outcome?.type.startsWith(kind) ? <BackupOutcomeBanner outcome={outcome} /> : null;
  }

  function renderRow(kind: FileTaskKind, action: () => unknown): ReactElement {
    return (
      <SettingsRow
        label={t(`${TEXT_KEY_PREFIXES[kind]}.title`)}
        subtitle={t(`${TEXT_KEY_PREFIXES[kind]}.subtitle`)}
        onPress={activeKind === null ? action : undefined}
      >
        {renderStatus(kind)}
      </SettingsRow>
    );
  }

  return (
    <SettingsGroup title={t('importExport.groupTitle')}>
      {renderRow('import', () => navigation.navigate('Import'))}
      {renderRow('backup', shareBackup)}
      {renderRow('restore', restoreFromFile)}
    </SettingsGroup>
  );
}
