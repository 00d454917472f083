import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScreenContentStyle } from '../../hooks/useScreenContentStyle';

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  style?: StyleProp<ViewStyle>;
}

export function ScrollContent({ children, onRefresh, style }: ScrollContentProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentStyle = useScreenContentStyle();
  const refreshControl = usePullToRefresh(onRefresh);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[contentStyle, style]}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}
