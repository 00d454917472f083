import { useRouter } from 'expo-router';

import { GradeCard } from '../components/grade/GradeCard';
import { GradeLevelRow } from '../components/grade/GradeLevelRow';
import { HabitCard } from '../components/grade/HabitCard';
import { QualifyingCard } from '../components/grade/QualifyingCard';
import { TrendCard } from '../components/grade/TrendCard';
import { InsightCard } from '../components/report/InsightCard';
import {
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  SectionHeader,
  Text,
} from '../components/ui';
import { useGradeDetails } from '../hooks/report/useGradeDetails';
import { useLocale } from '../hooks/useLocale';

const SKELETON_HEIGHTS = [132, 220, 260];

export function GradeScreen() {
  const { report } = useLocale();
  const router = useRouter();
  const query = useGradeDetails();

  return (
    <Screen title={report.grade.title}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {(details) => (
            <>
              <GradeCard standing={details.standing} />
              <QualifyingCard standing={details.standing} />
              <HabitCard details={details} />
              {details.standing.ecoScore === 0 && (
                <InsightCard
                  icon="leaf"
                  color="positive"
                  title={report.carbon.zeroScoreTitle}
                  message={report.carbon.zeroScoreMessage}
                />
              )}
              <SectionHeader title={report.grade.trend} />
              <TrendCard details={details} />
              <SectionHeader title={report.grade.levels} />
              <Text variant="caption">{report.grade.rule}</Text>
              <ListGroup>
                {details.levels.map((level) => (
                  <GradeLevelRow key={level.grade} level={level} standing={details.standing} />
                ))}
              </ListGroup>
              <ListGroup>
                <ListRow
                  icon="bar-chart-outline"
                  title={report.title}
                  onPress={() => router.push('/report')}
                />
                <ListRow
                  icon="leaf-outline"
                  title={report.carbon.title}
                  onPress={() => router.push('/report/carbon?range=month')}
                />
              </ListGroup>
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
