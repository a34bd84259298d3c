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
      label="Your name"
      placeholder="So the others know it’s you"
      value={input.name}
      error={input.error}
      autoCapitalize="words"
      returnKeyType={onSubmit ? 'go' : 'done'}
      onChangeText={input.setName}
      onSubmitEditing={onSubmit}
    />
  );
}
