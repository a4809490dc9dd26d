import type { ComponentProps, ReactElement } from 'react';
import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Text } from '../../../components/common/Text';

interface TextSectionProps extends ComponentProps<typeof SectionHeader> {
  text: string;
}

export function TextSection({ text, ...headerProps }: TextSectionProps): ReactElement | null {
  if (text === '') {
    return null;
  }
  return (
    <>
      <SectionHeader {...headerProps} />
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </>
  );
}
