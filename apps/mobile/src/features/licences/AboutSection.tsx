import { Icon, IconBadge, ListRow, Section } from '@tableside/ui/primitives';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';

export function AboutSection(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Section title="About">
      <ListRow
        title="Licences"
        subtitle="Games, art and fonts"
        leading={<IconBadge icon={Scale} />}
        trailing={<Icon icon={ChevronRight} color="textMuted" />}
        onPress={() => navigation.navigate('Licences')}
      />
    </Section>
  );
}
