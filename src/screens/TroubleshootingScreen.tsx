import { LiveChecks } from '../components/support/LiveChecks';
import { TroubleshootingSteps } from '../components/support/TroubleshootingSteps';
import { Accordion, ListGroup, Screen, ScrollContent, SectionHeader } from '../components/ui';
import { useDiagnostics } from '../hooks/support/useDiagnostics';
import { useLocale } from '../hooks/useLocale';
import { useRuntime } from '../hooks/useRuntime';

export function TroubleshootingScreen() {
  const { support } = useLocale();
  const { tracker } = useRuntime();
  const diagnostics = useDiagnostics();
  return (
    <Screen title={support.troubleshooting}>
      <ScrollContent onRefresh={() => tracker.refresh()}>
        <SectionHeader title={support.liveCheck} />
        {diagnostics && <LiveChecks diagnostics={diagnostics} />}
        <SectionHeader title={support.stepsTitle} />
        <TroubleshootingSteps />
        <SectionHeader title={support.faqTitle} />
        <ListGroup>
          {support.faq.map(({ question, answer }) => (
            <Accordion key={question} title={question} text={answer} />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
