import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PhotoPager } from '../components/community/PhotoPager';
import { IconButton } from '../components/ui';
import { usePost } from '../hooks/community/useCommunityQueries';
import { useGoBack } from '../hooks/useGoBack';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme';

export function PhotoViewerScreen() {
  const { id, index } = useLocalSearchParams<{ id: string; index?: string }>();
  const { common } = useLocale();
  const { colors } = useTheme();
  const goBack = useGoBack();
  const { data: post, isPending } = usePost(id);

  // The post's own screen explains why there is nothing to show.
  if (!isPending && !post?.photos.length) return <Redirect href={`/posts/${id}`} />;

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.scrim }]}>
      <StatusBar style="light" />
      <IconButton
        icon="close"
        color="onPrimary"
        accessibilityLabel={common.close}
        onPress={goBack}
        style={styles.closeButton}
      />
      {post && <PhotoPager photos={post.photos} initialIndex={Number(index) || 0} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingVertical: spacing.sm },
  closeButton: { marginLeft: spacing.sm },
});
