import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { STAR_VALUES } from '../../shared/domain/reception/feedback';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';

interface StarRatingProps {
  /** From 0 to 5. An average is drawn to the nearest half star. */
  value: number;
  size?: number;
}

function getStarIcon(value: number, starValue: number): IconName {
  if (value >= starValue - 0.25) {
    return 'star';
  }
  return value >= starValue - 0.75 ? 'star-half' : 'star-outline';
}

export function StarRating({ value, size = 18 }: StarRatingProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const label = t('reception.feedback.rating', { value: formatNumber(value, 1) });
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      {STAR_VALUES.map(starValue => (
        <Icon key={starValue} name={getStarIcon(value, starValue)} size={size} />
      ))}
    </Row>
  );
}
