import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import PixelText from '../common/PixelText';

const TOPICS = ['strava', 'garmin', 'runkeeper', 'appleHealth', 'files'] as const;

/** Tells the runner where each app has its export. */
export default function ImportHelp(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState message={t('importExport.import.intro')} />
      {TOPICS.map((topic) => (
        <Card key={topic} title={t(`importExport.import.help.${topic}.title`)}>
          <PixelText variant="label">{t(`importExport.import.help.${topic}.text`)}</PixelText>
        </Card>
      ))}
    </>
  );
}
