import { parseSessionCode } from '@tableside/core/pairing';
import { INVALID_CODE_MESSAGE } from '@tableside/ui/playerView';
import { Button, TextField } from '@tableside/ui/primitives';
import { FONT_FAMILIES } from '@tableside/ui/theme';
import { useState, type ReactNode } from 'react';

// Matches the code on the GM's screen.
const CODE_STYLE = {
  fontFamily: FONT_FAMILIES.bold,
  fontSize: 24,
  letterSpacing: 4,
  textAlign: 'center',
  textTransform: 'uppercase',
} as const;

interface SessionCodeFormProps {
  initialCode: string;
  onSubmit: (sessionCode: string) => void;
}

export function SessionCodeForm({ initialCode, onSubmit }: SessionCodeFormProps): ReactNode {
  const [text, setText] = useState(initialCode);
  const [error, setError] = useState<string>();

  function submitCode(): void {
    const sessionCode = parseSessionCode(text);
    if (sessionCode) onSubmit(sessionCode);
    else setError(INVALID_CODE_MESSAGE);
  }

  return (
    <>
      <TextField
        autoFocus
        label="Code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        value={text}
        error={error}
        style={CODE_STYLE}
        onChangeText={setText}
        onSubmitEditing={submitCode}
      />
      <Button label="Continue" variant="primary" onPress={submitCode} />
    </>
  );
}
