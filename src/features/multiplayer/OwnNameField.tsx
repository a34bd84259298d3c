import type { ReactNode } from 'react';

import { TextField } from '../../ui/TextField';
import type { OwnNameInput } from './useOwnName';

interface OwnNameFieldProps {
  input: OwnNameInput;
  onSubmit?(): void;
}

export function OwnNameField({ input, onSubmit }: OwnNameFieldProps): ReactNode {
  return (
    <TextField
      // Remounts with focus after a failed submit, because the keyboard can hide the field.
      key={input.failedSubmitCount}
      autoFocus={input.error !== null}
      label="Your name"
      placeholder="Who are you?"
      value={input.name}
      error={input.error}
      autoCapitalize="words"
      returnKeyType={onSubmit ? 'go' : 'done'}
      onChangeText={input.setName}
      onSubmitEditing={onSubmit}
    />
  );
}
