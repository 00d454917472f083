import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { EventBanners } from '../components/events/EventBanners';
import { GradeCard } from '../components/grade/GradeCard';
import { FirstTripNotice } from '../components/home/FirstTripNotice';
import { HomeHeader } from '../components/home/HomeHeader';
import { LiveTripCard } from '../components/home/LiveTripCard';
import { PendingTripsNotice } from '../components/home/PendingTripsNotice';
import { PointsCard } from '../components/home/PointsCard';
import { ParkingCard } from '../components/parking/ParkingCard';
import { QuizCard } from '../components/quiz/QuizCard';
import { TrackingBanner } from '../components/tracking/TrackingBanner';
import { QueryView, Row, Screen, ScrollContent } from '../components/ui';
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
        <TrackingBanner />
        <LiveTripCard />
        <PendingTripsNotice />
        <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {(summary) => (
            <>
              <FirstTripNotice standing={summary.standing} />
              <PointsCard summary={summary} />
              <GradeCard standing={summary.standing} onPress={() => router.push('/grade')} />
            </>
          )}
        </QueryView>
        <Row gap="md" align="stretch">
          <ParkingCard />
          <QuizCard />
        </Row>
        <EventBanners />
      </ScrollContent>
    </Screen>
  );
}
