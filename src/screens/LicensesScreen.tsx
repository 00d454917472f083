import licenses from '../../assets/licenses.generated.json';
import { Accordion, ListGroup, Screen, ScrollContent, Text } from '../components/ui';
import { useLocale } from '../hooks/useLocale';

export function LicensesScreen() {
  const { legal } = useLocale();
  return (
    <Screen title={legal.licenses}>
      <ScrollContent>
        <Text color="onSurfaceVariant">{legal.licensesHint}</Text>
        <ListGroup>
          {licenses.map(({ name, license, text }) => (
            <Accordion key={name} title={name} subtitle={license} text={text} />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
