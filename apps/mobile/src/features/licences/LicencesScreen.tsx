import { MAX_COLUMN_WIDTH, Screen, ScrollArea } from '@tableside/ui/layout';
import { Card, Section, Text } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { NOTICES_BY_SECTION } from './notices.ts';

const styles = StyleSheet.create({ card: { gap: 4 } });

export function LicencesScreen({ navigation }: RootScreenProps<'Licences'>): ReactNode {
  return (
    <Screen title="Licences" maxWidth={MAX_COLUMN_WIDTH} onBack={navigation.goBack}>
      <ScrollArea gap={16}>
        {Object.entries(NOTICES_BY_SECTION).map(([sectionTitle, notices]) => (
          <Section key={sectionTitle} title={sectionTitle}>
            {notices.map(({ title, text }) => (
              <Card key={title} style={styles.card}>
                <Text role="heading" variant="label">
                  {title}
                </Text>
                <Text selectable color="textMuted">
                  {text}
                </Text>
              </Card>
            ))}
          </Section>
        ))}
      </ScrollArea>
    </Screen>
  );
}
