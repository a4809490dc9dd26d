import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Row } from '../../../components/common/Row';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Text } from '../../../components/common/Text';

/** `services` has one service a line. */
export function ServicesSection({ services }: { services: string }): ReactElement | null {
  const { t } = useTranslation();
  const lines = services
    .split('\n')
    .map(line => line.replace(/^\s*[-–•*]\s/, '').trim())
    .filter(Boolean);
  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('providers.detail.services')} />
      <Card>
        <Column gap="sm">
          {lines.map((line, index) => (
            <Row key={index} align="flex-start">
              <Text aria-hidden weight="bold" color="primary">
                •
              </Text>
              <Column fill>
                <Text>{line}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </>
  );
}
