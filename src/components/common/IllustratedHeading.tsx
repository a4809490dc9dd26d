import type { ReactElement, ReactNode } from 'react';
import { Column } from './Column';
import { Text } from './Text';

export interface IllustratedHeadingProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function IllustratedHeading({
  illustration,
  title,
  message,
}: IllustratedHeadingProps): ReactElement {
  return (
    <Column align="center" gap="sm">
      {illustration}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}
