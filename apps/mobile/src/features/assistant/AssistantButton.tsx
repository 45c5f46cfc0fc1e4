import { IconButton } from '@tableside/ui/primitives';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';

export function AssistantButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton
      label="AI assistant"
      icon={Sparkles}
      onPress={() => navigation.navigate('Assistant')}
    />
  );
}
