import { useRouter, type Href } from 'expo-router';

import { useLocale } from '../../hooks/useLocale';
import { Button, Checkbox, Row } from '../ui';

interface ConsentRowProps {
  label: string;
  documentLabel: string;
  documentHref: Href;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ConsentRow({ documentLabel, documentHref, ...checkboxProps }: ConsentRowProps) {
  const { auth } = useLocale();
  const router = useRouter();
  return (
    <Row gap="xs">
      <Checkbox {...checkboxProps} />
      <Button
        label={auth.read}
        accessibilityLabel={documentLabel}
        variant="link"
        isCompact
        onPress={() => router.push(documentHref)}
      />
    </Row>
  );
}
