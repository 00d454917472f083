import { useState } from 'react';

import { useUpdateNickname } from '../../hooks/account/useUpdateNickname';
import { useLocale } from '../../hooks/useLocale';
import { countCharacters } from '../../utils/countCharacters';
import { Button, Sheet, TextField } from '../ui';

const MAX_NICKNAME_LENGTH = 20;

interface NicknameSheetProps {
  nickname: string;
  isVisible: boolean;
  onClose: () => void;
}

export function NicknameSheet({ nickname, isVisible, onClose }: NicknameSheetProps) {
  const { account } = useLocale();
  const updateNickname = useUpdateNickname();
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? nickname;
  const isValid = countCharacters(text) > 0 && countCharacters(text) <= MAX_NICKNAME_LENGTH;

  function saveNickname(): void {
    if (isValid) updateNickname.mutate(text, { onSuccess: onClose });
  }

  function resetForm(): void {
    setTypedText(null);
    updateNickname.reset();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={account.editNickname}
      onClose={onClose}
      onClosed={resetForm}
    >
      <TextField
        label={account.nickname}
        hint={account.nicknameHint}
        value={text}
        onChangeText={setTypedText}
        onSubmitEditing={saveNickname}
        error={updateNickname.error}
        characterLimit={MAX_NICKNAME_LENGTH}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        label={account.save}
        isDisabled={!isValid}
        isLoading={updateNickname.isPending}
        onPress={saveNickname}
      />
    </Sheet>
  );
}
