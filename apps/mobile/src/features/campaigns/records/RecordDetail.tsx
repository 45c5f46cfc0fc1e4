import { useIsFocused } from '@react-navigation/native';
import { MAX_COLUMN_WIDTH, Pane, ScrollArea, Sheet, useWindowLayout } from '@tableside/ui/layout';
import { ItemColorContext } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';

interface RecordDetailProps {
  title: string;
  subtitle?: string;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The `detail` of a `RecordBrowser`: a pane in a wide window, and otherwise a sheet. */
export function RecordDetail({ onClose, children, ...props }: RecordDetailProps): ReactNode {
  const isFocused = useIsFocused();
  const { isWide } = useWindowLayout();

  if (!isWide) {
    // The tab stays mounted, so after a rotation the sheet would cover another screen.
    if (!isFocused) return null;
    return (
      <Sheet {...props} onClose={onClose}>
        {children}
      </Sheet>
    );
  }

  return (
    <ItemColorContext value="surfaceRaised">
      <Pane {...props} maxWidth={MAX_COLUMN_WIDTH}>
        <ScrollArea>{children}</ScrollArea>
      </Pane>
    </ItemColorContext>
  );
}
