import type { DeviceKind } from '@tableside/core/pairing';
import { Portrait } from '@tableside/ui/art';
import { IconBadge } from '@tableside/ui/primitives';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { useCharacterLink } from './sessionHooks.ts';

interface DeviceAvatarProps {
  deviceId: string;
  kind?: DeviceKind;
}

/** The portrait of the device's character, or an icon for its kind. */
export function DeviceAvatar({ deviceId, kind = 'player' }: DeviceAvatarProps): ReactNode {
  const link = useCharacterLink(deviceId);
  if (link) return <Portrait art={link.art} size={44} />;
  return <IconBadge icon={kind === 'display' ? Tv : Smartphone} />;
}
