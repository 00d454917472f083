import { useRouter } from 'expo-router';

import { DiagnosticsCard } from '../components/support/DiagnosticsCard';
import {
  Button,
  ErrorText,
  Screen,
  ScrollContent,
  SubmitButton,
  TextField,
} from '../components/ui';
import { useDiagnostics } from '../hooks/support/useDiagnostics';
import { useTicketForm } from '../hooks/support/useTicketForm';
import { useLocale } from '../hooks/useLocale';
import { countCharacters } from '../utils/countCharacters';

const MAX_DESCRIPTION_LENGTH = 4_000;

export function ContactSupportScreen() {
  const { support } = useLocale();
  const router = useRouter();
  const diagnostics = useDiagnostics();
  const form = useTicketForm();

  function getDisabledReason(): string | null {
    const characterCount = countCharacters(form.description);
    if (characterCount === 0) return support.descriptionRequired;
    return characterCount > MAX_DESCRIPTION_LENGTH ? support.descriptionTooLong : null;
  }

  return (
    <Screen
      title={support.contact}
      headerActions={
        <Button
          label={support.myRequests}
          variant="link"
          isCompact
          onPress={() => router.push('/support/tickets')}
        />
      }
      footer={
        <>
          <ErrorText error={form.error} />
          <SubmitButton
            label={support.send}
            disabledReason={getDisabledReason()}
            isLoading={form.isSubmitting}
            onPress={() => diagnostics && form.submit(diagnostics)}
          />
        </>
      }
    >
      <ScrollContent>
        <TextField
          label={support.descriptionLabel}
          placeholder={support.descriptionPlaceholder}
          value={form.description}
          onChangeText={form.setDescription}
          characterLimit={MAX_DESCRIPTION_LENGTH}
          multiline
        />
        {diagnostics && <DiagnosticsCard diagnostics={diagnostics} />}
      </ScrollContent>
    </Screen>
  );
}
