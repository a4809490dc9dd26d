import { useState, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';
import type { PatientInput } from '../../../shared/domain/reception/patient';
import { PatientFields } from './PatientFields';
import { PracticeHeading } from './PracticeHeading';
import { ProfileField } from './ProfileField';

/** The patient's fields stay folded while the profile supplies them, to leave room for the slots. */
export function BookingPatientCard({ practice }: { practice: PracticeDetail }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PatientInput>();
  const { errors } = useFormState({ control });
  const [profileId, name] = useWatch({ control, name: ['profileId', 'patientName'] });
  const [isExpanded, setIsExpanded] = useState(false);

  const needsInput = (profileId !== null && name === '') || Object.keys(errors).length > 0;
  if (needsInput && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <Card>
      <PracticeHeading
        practice={practice}
        subtitle={name.trim() ? t('reception.booking.forPatient', { name }) : undefined}
        action={
          name !== '' &&
          !isExpanded && (
            <Button
              label={t('reception.booking.change')}
              variant="link"
              onPress={() => setIsExpanded(true)}
            />
          )
        }
      />
      {(isExpanded || profileId === null) && <ProfileField />}
      {isExpanded && <PatientFields />}
    </Card>
  );
}
