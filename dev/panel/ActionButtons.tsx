import { useMutation } from '@tanstack/react-query';

import { Button, ErrorText, Row } from '../../src/components/ui';

export interface DevAction {
  label: string;
  run: () => Promise<unknown>;
}

interface ActionButtonsProps {
  actions: DevAction[];
}

/** Runs one action at a time and shows the cause of a failure. */
export function ActionButtons({ actions }: ActionButtonsProps) {
  const mutation = useMutation({ mutationFn: (action: DevAction) => action.run() });
  return (
    <>
      <Row isWrapping>
        {actions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            variant="secondary"
            isCompact
            isDisabled={mutation.isPending}
            isLoading={mutation.isPending && mutation.variables.label === action.label}
            onPress={() => mutation.mutate(action)}
          />
        ))}
      </Row>
      <ErrorText error={mutation.error?.message} />
    </>
  );
}
