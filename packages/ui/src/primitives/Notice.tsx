import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { applyOpacity, createStyleHook, useTheme } from '../theme/index.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { commonStyles, Row } from './Stack.tsx';
import { Text } from './Text.tsx';

const useStyles = createStyleHook(({ borderRadius }) => ({
  notice: { padding: 12, borderRadius },
}));

interface NoticeProps {
  message: string;
  level?: 'info' | 'success' | 'warning' | 'danger';
  icon?: IconComponent;
}

/** An inline message that stays for as long as its cause does. */
export function Notice({ message, level = 'info', icon = CircleAlert }: NoticeProps): ReactNode {
  const backgroundColor = applyOpacity(useTheme().colors[level], 0.13);
  return (
    <Row accessible role="alert" gap={10} style={[useStyles().notice, { backgroundColor }]}>
      <Icon icon={icon} color={level} />
      <Text variant="caption" style={commonStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}
