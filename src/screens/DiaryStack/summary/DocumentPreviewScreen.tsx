import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/common/Column';
import { FileButtons } from '../../../components/common/FileButtons';
import { LANGUAGE_OPTIONS } from '../../../components/common/languageOptions';
import { Notice } from '../../../components/common/Notice';
import { ScreenFrame } from '../../../components/common/ScreenFrame';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Skeleton } from '../../../components/common/Skeleton';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Language } from '../../../locales/i18n';
import type { ScreenProps } from '../../../routes/rootStack';
import { useDevice } from '../../../services/device/DeviceContext';
import { createDocument } from '../../../shared/redux/documents/documentThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { spacing } from '../../../styles/tokens';

export function DocumentPreviewScreen({ route }: ScreenProps<'DocumentPreview'>): ReactElement {
  const { t } = useTranslation();
  const { PdfViewer } = useDevice();
  const dispatch = useAppDispatch();
  const appLanguage = useFormatter().language;
  const [chosenLanguage, setChosenLanguage] = useState<Language>();
  const [undisplayableUri, setUndisplayableUri] = useState<string>();
  const language = chosenLanguage ?? appLanguage;
  const title = t(`daily.${route.params.kind}.title`);
  const {
    data: file,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['document', route.params, language],
    queryFn: () => dispatch(createDocument(route.params, language)),
    staleTime: 'static',
    gcTime: 0,
  });
  const isDisplayable = file !== undefined && file.uri !== undisplayableUri;

  return (
    <ScreenFrame title={title} footer={file && <FileButtons getFile={() => file} />}>
      <Column gap="md" style={styles.controls}>
        <SegmentedControl
          label={t('daily.document.language')}
          container="screen"
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setChosenLanguage}
        />
        {isError && (
          <Notice
            tone="danger"
            message={t('daily.document.failed')}
            action={{ label: t('common.retry'), onPress: () => void refetch() }}
          />
        )}
        {!file && !isError && <Skeleton />}
        {file && !isDisplayable && (
          <Notice tone="warning" message={t('daily.document.previewFailed')} />
        )}
      </Column>
      {isDisplayable && (
        <PdfViewer
          key={file.uri}
          file={file}
          label={title}
          onError={() => setUndisplayableUri(file.uri)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
