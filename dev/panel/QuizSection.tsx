import { router } from 'expo-router';

import { SectionHeader } from '../../src/components/ui';
import { useRuntime } from '../../src/hooks/useRuntime';
import { languageAtom } from '../../src/state/settings';
import { ActionButtons } from './ActionButtons';
import type { SectionProps } from './sectionProps';

export function QuizSection({ clock, devServer, closePanel }: SectionProps) {
  const { queryClient, store } = useRuntime();

  async function startQuiz(leadTimeS: number): Promise<void> {
    const language = store.get(languageAtom);
    await devServer.request('post', '/dev/quiz/start', { leadTimeS, language });
    await clock.synchronize();
    void queryClient.invalidateQueries();
    closePanel();
    router.navigate('/quiz');
  }

  return (
    <>
      <SectionHeader title="Quiz" />
      <ActionButtons
        actions={[
          { label: 'Start quiz in 10 s', run: () => startQuiz(10) },
          { label: 'Start quiz in 1 min', run: () => startQuiz(60) },
        ]}
      />
    </>
  );
}
