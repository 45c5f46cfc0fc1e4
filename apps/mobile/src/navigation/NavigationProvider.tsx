import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useTheme } from '@tableside/ui/theme';
import { useMemo, type ReactNode } from 'react';

export function NavigationProvider({ children }: { children: ReactNode }): ReactNode {
  const { background } = useTheme().colors;
  const navigationTheme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background } }),
    [background],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
