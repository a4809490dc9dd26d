import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface FootnoteProps {
  text: string;
  icon?: IconName;
}

export function Footnote({ text, icon }: FootnoteProps): ReactElement {
  return (
    <Row justify="center">
      {icon && <Icon name={icon} size={14} color="textMuted" />}
      <Text variant="caption" color="textMuted" align="center">
        {text}
      </Text>
    </Row>
  );
}
