import { View } from 'react-native';

import type { Diagnostics } from '../../api/support';
import { useLiveChecks } from '../../hooks/support/useLiveChecks';
import { useLocale } from '../../hooks/useLocale';
import { iconSize } from '../../theme';
import { Button, Icon, ListGroup, ListRow } from '../ui';

interface LiveChecksProps {
  diagnostics: Diagnostics;
}

export function LiveChecks({ diagnostics }: LiveChecksProps) {
  const { support } = useLocale();
  return (
    <ListGroup>
      {useLiveChecks(diagnostics).map(({ name, text, isPassing, fix }) => (
        <ListRow
          key={name}
          title={support.checks[name]}
          subtitle={text}
          leading={
            <View
              accessible
              role="img"
              aria-label={isPassing ? support.checkPassed : support.checkFailed}
            >
              <Icon
                name={isPassing ? 'checkmark-circle' : 'alert-circle'}
                color={isPassing ? 'positive' : 'caution'}
                size={iconSize.lg}
              />
            </View>
          }
          trailing={
            !isPassing && (
              <Button
                {...fix}
                accessibilityLabel={`${fix.label}: ${support.checks[name]}`}
                variant="secondary"
                isCompact
              />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
