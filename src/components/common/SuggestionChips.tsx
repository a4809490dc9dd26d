import type { ReactElement } from 'react';
import { Chip } from './Chip';
import type { Option } from './option';
import { Row } from './Row';

interface SuggestionChipsProps {
  options: Option<string>[];
  onSelect: (value: string) => void;
}

/** Shortcuts that fill the field above them. */
export function SuggestionChips({ options, onSelect }: SuggestionChipsProps): ReactElement {
  return (
    <Row wrap>
      {options.map(({ value, label }) => (
        <Chip key={value} role="button" label={label} onPress={() => onSelect(value)} />
      ))}
    </Row>
  );
}
