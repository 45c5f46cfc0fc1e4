import type { ReactNode } from 'react';
import { Card, Entrance, ItemColorContext } from '../primitives/index.ts';
import { applyOpacity, createStyleHook } from '../theme/index.ts';

const useStyles = createStyleHook(({ colors }) => ({
  card: { borderWidth: 1, borderColor: applyOpacity(colors.accent, 0.55) },
}));

/** A question from the GM. Its outline separates it from the rows above. */
export function PromptCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Entrance effect="slideUp">
      <Card style={styles.card}>
        <ItemColorContext value="surfaceRaised">{children}</ItemColorContext>
      </Card>
    </Entrance>
  );
}
