import type { ReactElement } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface FootnoteProps {
  text: string;
  icon?: IconName;
}

export function Footnote({ text, icon }: FootnoteProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row justify="center">
      {icon && !isNarrow && <Icon name={icon} size={14} color="textMuted" />}
      <Text variant="caption" color="textMuted" align="center">
        {text}
      </Text>
    </Row>
  );
}
