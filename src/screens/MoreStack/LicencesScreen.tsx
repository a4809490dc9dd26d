import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import about from '../../assets/generated/about.json';
import { BottomSheet } from '../../components/common/BottomSheet';
import { ListRow } from '../../components/common/ListRow';
import { ListScreen } from '../../components/common/ListScreen';
import { Text } from '../../components/common/Text';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedEntry, setSelectedEntry] = useState<(typeof about.licences)[number] | null>(null);
  return (
    <>
      <ListScreen
        title={t('more.about.licences')}
        layout="rows"
        items={about.licences}
        renderItem={entry => (
          <ListRow
            title={entry.id}
            subtitle={entry.licence}
            onPress={() => setSelectedEntry(entry)}
          />
        )}
      />
      {selectedEntry && (
        <BottomSheet title={selectedEntry.id} onClose={() => setSelectedEntry(null)}>
          <Text variant="secondary">{selectedEntry.text}</Text>
        </BottomSheet>
      )}
    </>
  );
}
