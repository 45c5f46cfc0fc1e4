export const DEVICE_KINDS = ['display', 'player'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export const MAX_DEVICE_NAME_LENGTH = 60;

export interface DeviceProfile {
  kind: DeviceKind;
  displayName: string;
}

export const DEFAULT_DISPLAY_PROFILE: DeviceProfile = {
  kind: 'display',
  displayName: 'Table display',
};
