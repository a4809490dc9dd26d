import type { ReactElement } from 'react';
import type { IconName } from '../../../components/common/Icon';
import { IconCircle } from '../../../components/common/IconCircle';
import { IllustratedHeading } from '../../../components/common/IllustratedHeading';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Lower than an illustration, so that the field below stays visible above the keyboard. */
export function StepHeading({ icon, title, message }: StepHeadingProps): ReactElement {
  return (
    <IllustratedHeading
      illustration={<IconCircle icon={icon} size={56} />}
      title={title}
      message={message}
    />
  );
}
