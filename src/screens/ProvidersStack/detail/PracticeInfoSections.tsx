import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { CallableRow } from '../../../components/common/CallableRow';
import { ListCard } from '../../../components/common/ListCard';
import { SectionHeader } from '../../../components/common/SectionHeader';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';
import { ServicesSection } from './ServicesSection';
import { TextSection } from './TextSection';

export function PracticeInfoSections({ practice }: { practice: PracticeDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {practice.contacts.length > 0 && (
        <>
          <SectionHeader title={t('providers.detail.contactPersons')} />
          <ListCard>
            {practice.contacts.map(({ id, name, role, phone }, index) => (
              <CallableRow
                key={id}
                title={name}
                subtitle={[role, phone].filter(Boolean).join('\n')}
                leading={<Avatar name={name} tone={index % 2 === 0 ? 'accent' : 'info'} />}
                phoneNumber={phone}
              />
            ))}
          </ListCard>
        </>
      )}
      <ServicesSection services={practice.services} />
      <TextSection title={t('providers.detail.practiceNotes')} text={practice.notes} />
    </>
  );
}
