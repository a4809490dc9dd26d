import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { showErrorToast } from '../../../components/common/toast';
import { useContactActions } from '../../../hooks/useContactActions';
import { useDevice } from '../../../services/device/DeviceContext';
import { createMailtoUrl, type ContactDetails } from '../../../shared/domain/practice/provider';

export function ContactSection({ details }: { details: ContactDetails }): ReactElement | null {
  const { t } = useTranslation();
  const { callPhone } = useContactActions();
  const { externalApps } = useDevice();
  const { phone, email } = details;
  if (phone === '' && email === '') {
    return null;
  }

  function writeEmail(): void {
    externalApps
      .openUrl(createMailtoUrl(email))
      .catch(() => showErrorToast(t('providers.contact.emailFailed', { email })));
  }

  return (
    <>
      <SectionHeader title={t('providers.contact.title')} />
      <ListCard>
        {phone !== '' && (
          <ListRow
            caption={t('providers.contact.phone')}
            title={phone}
            leading={<IconCircle icon="call" />}
            onPress={() => callPhone(phone)}
          />
        )}
        {email !== '' && (
          <ListRow
            caption={t('providers.contact.email')}
            title={email}
            leading={<IconCircle icon="mail" />}
            onPress={writeEmail}
          />
        )}
      </ListCard>
    </>
  );
}
