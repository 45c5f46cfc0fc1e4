import {
  emailSchema,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
  STARTER_TOKEN_COUNT,
  type AuthSession,
} from '@tableside/core/backendApi';
import { Sheet } from '@tableside/ui/layout';
import { Button, commonStyles, Notice, Row, Text, TextField } from '@tableside/ui/primitives';
import { FONT_FAMILIES } from '@tableside/ui/theme';
import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSlots } from '../../app/slots.ts';
import { useServices } from '../../hooks/index.ts';
import { useFieldForm } from './useFieldForm.ts';

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onClose: () => void;
}

function EmailStep({ initialEmail, onCodeSent, onClose }: EmailStepProps): ReactNode {
  const { authClient } = useServices();
  const { backendNotice } = useSlots();
  const { fieldProps, isSubmitting, submitForm } = useFieldForm(
    emailSchema,
    initialEmail,
    (email) => authClient.requestCode(email).then(() => onCodeSent(email)),
  );

  return (
    <Sheet
      title="Sign in"
      subtitle="Free, with no password"
      onClose={onClose}
      footer={
        <Button
          label="Email me a code"
          variant="primary"
          isBusy={isSubmitting}
          style={commonStyles.fill}
          onPress={submitForm}
        />
      }
    >
      <TextField
        autoFocus
        label="Email"
        placeholder="name@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        {...fieldProps}
      />
      <Text color="textMuted">
        {`A new account has ${STARTER_TOKEN_COUNT} assistant tokens, and carries your unlock to other platforms. Your campaigns stay on this device.`}
      </Text>
      {backendNotice}
    </Sheet>
  );
}

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (authSession: AuthSession) => void;
  onClose: () => void;
}

function CodeStep({ email, onChangeEmail, onSignedIn, onClose }: CodeStepProps): ReactNode {
  const { authClient } = useServices();
  const { backendNotice } = useSlots();
  const { fieldProps, isSubmitting, submitForm, showFailure } = useFieldForm(
    signInCodeSchema,
    '',
    (code) => authClient.verifyCode(email, code).then(onSignedIn),
  );
  const resend = useMutation({
    mutationFn: () => authClient.requestCode(email),
    onError: showFailure,
  });

  return (
    <Sheet
      title="Check your email"
      subtitle={`We sent a code to ${email}`}
      onClose={onClose}
      footer={
        <Button
          label="Confirm code"
          variant="primary"
          isBusy={isSubmitting}
          style={commonStyles.fill}
          onPress={submitForm}
        />
      }
    >
      <TextField
        autoFocus
        label="Six-digit code"
        hint={`It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        placeholder="••••••"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={styles.code}
        {...fieldProps}
      />
      {resend.isSuccess && (
        <Notice level="success" icon={MailCheck} message="A new code is on its way." />
      )}
      <Row wraps>
        <Button isCompact label="Change email" style={commonStyles.grow} onPress={onChangeEmail} />
        <Button
          isCompact
          label="Send a new code"
          isBusy={resend.isPending}
          style={commonStyles.grow}
          onPress={() => resend.mutate()}
        />
      </Row>
      {backendNotice}
    </Sheet>
  );
}

interface SignInSheetProps {
  /** By default, `onClose` is called. */
  onSignedIn?: (authSession: AuthSession) => void;
  onClose: () => void;
}

export function SignInSheet({ onClose, onSignedIn = onClose }: SignInSheetProps): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep
      email={email}
      onChangeEmail={() => setIsCodeSent(false)}
      onSignedIn={onSignedIn}
      onClose={onClose}
    />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={showCodeStep} onClose={onClose} />
  );
}
