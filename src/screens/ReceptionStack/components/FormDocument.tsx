import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/common/ErrorState';
import { FileButtons } from '../../../components/common/FileButtons';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { ScreenFrame } from '../../../components/common/ScreenFrame';
import { Skeleton } from '../../../components/common/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getAuthorizationHeaders } from '../../../services/api/apiClient';
import type { FormResponse } from '../../../services/api/generated/api.schemas';
import { useDevice } from '../../../services/device/DeviceContext';

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_LENGTH = 60;

function createFileName(title: string): string {
  return `${[...title].slice(0, MAX_FILE_NAME_LENGTH).join('').trim()}.pdf`;
}

export function FormDocument({ form }: { form: FormResponse }): ReactElement {
  const { t } = useTranslation();
  const { buildSettings, files, network, PdfViewer } = useDevice();
  const isOnline = useIsOnline();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const download = useQuery({
    queryKey: ['formFile', form.id, form.updatedAt],
    queryFn: () =>
      network.isConnected()
        ? files.downloadPdf(
            createFileName(form.title),
            buildSettings.serverUrl + form.fileUrl,
            getAuthorizationHeaders(),
          )
        : Promise.reject(new Error('The device is offline')),
    staleTime: 'static',
    // The temporary file may be deleted once the screen is closed.
    gcTime: 0,
  });
  const file = download.data;

  if (file === undefined) {
    const message = t(isOnline ? 'reception.forms.downloadFailed' : 'common.noConnection');
    return (
      <Screen title={form.title}>
        {download.isError ? (
          <ErrorState message={message} onRetry={download.refetch} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  const footer = <FileButtons getFile={() => file} />;

  return isUnreadable ? (
    <Screen title={form.title} footer={footer}>
      <Notice tone="warning" message={t('reception.forms.displayFailed')} />
    </Screen>
  ) : (
    <ScreenFrame title={form.title} footer={footer}>
      <PdfViewer file={file} label={form.title} onError={() => setIsUnreadable(true)} />
    </ScreenFrame>
  );
}
