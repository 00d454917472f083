import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { CarbonSummary, ReportPeriod } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { iconSize } from '../../theme';
import { getDisplayedSavingG } from '../../utils/carbon';
import { Card, Icon, Row, Text } from '../ui';
import { CarbonComparison } from './CarbonComparison';

interface CarbonLinkCardProps {
  carbon: CarbonSummary;
  period: ReportPeriod;
}

export function CarbonLinkCard({ carbon, period }: CarbonLinkCardProps) {
  const strings = useLocale().report.carbon;
  const { formatMass } = useFormatter();
  const router = useRouter();

  return (
    <Card onPress={() => router.push({ pathname: '/report/carbon', params: period })}>
      <Row>
        <Text variant="bodyStrong" style={styles.title}>
          {carbon.savedCo2G > 0 ? (
            <>
              {strings.savedPrefix}
              <Text variant="bodyStrong" color="positive">
                {formatMass(getDisplayedSavingG(carbon))}
              </Text>
              {strings.savedSuffix}
            </>
          ) : (
            strings.nothingSaved
          )}
        </Text>
        <Icon name="chevron-forward" size={iconSize.sm} />
      </Row>
      <CarbonComparison carbon={carbon} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
