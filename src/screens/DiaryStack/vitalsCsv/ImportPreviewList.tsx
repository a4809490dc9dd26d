import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { ListScreen } from '../../../components/common/ListScreen';
import { describeRejection } from '../../../shared/domain/vitalsCsv/rejection';
import type { ImportPreview } from '../../../shared/redux/vitals/vitalsCsvThunks';
import { ImportSummary } from './ImportSummary';

interface ImportPreviewListProps {
  preview: ImportPreview;
  fileName: string;
  profileId: string;
  footer: ReactElement;
}

export function ImportPreviewList({
  footer,
  ...summaryProps
}: ImportPreviewListProps): ReactElement {
  const { t } = useTranslation();
  const { rejectedRows } = summaryProps.preview;
  const items = useMemo(
    () => rejectedRows.map((row, index) => ({ id: String(index), row })),
    [rejectedRows],
  );
  const sectionTitle = t('daily.import.rejected', { count: rejectedRows.length });
  return (
    <ListScreen
      title={t('daily.import.title')}
      hasBand
      layout="rows"
      listHeader={<ImportSummary {...summaryProps} />}
      items={items}
      getSectionTitle={() => sectionTitle}
      renderItem={({ row }) => (
        <ListRow
          title={t('daily.import.line', { line: row.line })}
          subtitle={describeRejection(row, t)}
        />
      )}
      footer={footer}
    />
  );
}
