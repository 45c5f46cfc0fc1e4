import { parseDiceExpression } from '@tableside/core/dice';
import { UserFacingError } from '@tableside/core/errors';
import { Button, Column, commonStyles, Row, Text, TextBox } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useDiceOverlayStore } from './diceContext.tsx';

/** Calls `onRoll` with a valid expression, and explains an invalid one beside the input. */
export function ExpressionField({ onRoll }: { onRoll: (expression: string) => void }): ReactNode {
  const store = useDiceOverlayStore();
  const expression = useStore(store, (state) => state.expression);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submitExpression(): void {
    try {
      parseDiceExpression(expression);
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      return setErrorMessage(error.message);
    }
    onRoll(expression);
  }

  return (
    <Column gap={6} style={commonStyles.fill}>
      {errorMessage !== null && (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
      <Row>
        <View style={commonStyles.fill}>
          <TextBox
            aria-label="Dice expression"
            placeholder="2d6 + 3, 4d6kh3"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            selectTextOnFocus
            // react-native-web ignores submitBehavior.
            blurOnSubmit={false}
            isInvalid={errorMessage !== null}
            value={expression}
            onChangeText={(text) => {
              store.setState({ expression: text });
              setErrorMessage(null);
            }}
            onSubmitEditing={submitExpression}
          />
        </View>
        <Button label="Roll" variant="primary" onPress={submitExpression} />
      </Row>
    </Column>
  );
}
