import type { HealthBand } from '@tableside/core/combat';
import Heart from 'lucide-react-native/icons/heart';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import Skull from 'lucide-react-native/icons/skull';
import type { ReactNode } from 'react';
import { Icon, Row, Text, type IconComponent } from '../primitives/index.ts';
import type { ThemeColor } from '../theme/index.ts';

interface HealthBandAppearance {
  label: string;
  icon: IconComponent;
  color: ThemeColor;
}

export const HEALTH_BANDS: Record<HealthBand, HealthBandAppearance> = {
  healthy: { label: 'Healthy', icon: Heart, color: 'success' },
  bloodied: { label: 'Bloodied', icon: HeartCrack, color: 'warning' },
  down: { label: 'Down', icon: Skull, color: 'danger' },
};

interface HealthBandLabelProps {
  healthBand: HealthBand;
  fontSize: number;
}

export function HealthBandLabel({ healthBand, fontSize }: HealthBandLabelProps): ReactNode {
  const { label, icon, color } = HEALTH_BANDS[healthBand];
  return (
    <Row gap={fontSize * 0.3}>
      <Icon icon={icon} size={fontSize} color={color} />
      <Text
        variant="controlSmall"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {label}
      </Text>
    </Row>
  );
}
