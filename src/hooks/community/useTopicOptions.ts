import type { Topic } from '../../api/community';
import type { Option } from '../../components/ui';
import { useLocale } from '../useLocale';

const TOPICS: Topic[] = ['driving', 'transit', 'eco', 'general'];

export function useTopicOptions(): Option<Topic>[] {
  const { topics } = useLocale().community;
  return TOPICS.map((value) => ({ value, label: topics[value] }));
}
