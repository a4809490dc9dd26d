import type { ReactElement } from 'react';
import { Column } from '../../../components/common/Column';
import type { IconName } from '../../../components/common/Icon';
import { IconCircle } from '../../../components/common/IconCircle';
import { Text } from '../../../components/common/Text';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Lower than an illustration, so that the field below stays visible above the keyboard. */
export function StepHeading({ icon, title, message }: StepHeadingProps): ReactElement {
  return (
    <Column align="center" gap="sm">
      <IconCircle icon={icon} size={56} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}
