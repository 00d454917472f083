import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { GradeCard } from '../components/grade/GradeCard';
import { HomeHeader } from '../components/home/HomeHeader';
import { LiveTripCard } from '../components/home/LiveTripCard';
import { PointsCard } from '../components/home/PointsCard';
import { QueryView, Screen, ScrollContent } from '../components/ui';
import { useHomeSummary } from '../hooks/home/useHomeSummary';

const SKELETON_HEIGHTS = [186, 132];

export function HomeScreen() {
  const router = useRouter();
  const queryClient = useQueryClient();
  const query = useHomeSummary();

  return (
    <Screen isTab>
      <HomeHeader />
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <LiveTripCard />
        <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {(summary) => (
            <>
              <PointsCard summary={summary} />
              <GradeCard standing={summary.standing} onPress={() => router.push('/grade')} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
