import type { ReactElement } from 'react';
import type { IconName } from '../../../components/common/Icon';
import { IconCircle } from '../../../components/common/IconCircle';
import { IllustratedHeading } from '../../../components/common/IllustratedHeading';
import { Text } from '../../../components/common/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Stays low, so that the field below is visible above the keyboard. A narrow layout keeps only `message`. */
export function StepHeading({ icon, title, message }: StepHeadingProps): ReactElement {
  const isNarrow = useIsNarrow();
  if (isNarrow) {
    return <Text variant="secondary">{message}</Text>;
  }
  return (
    <IllustratedHeading
      illustration={<IconCircle icon={icon} size={56} />}
      title={title}
      message={message}
    />
  );
}
