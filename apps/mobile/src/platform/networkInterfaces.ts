import type { NetworkInterfaces } from '@tableside/core/services';
import { requireNativeModule } from 'expo';

/** The Swift and Kotlin implementations are in modules/network-interfaces. */
export function createNetworkInterfaces(): NetworkInterfaces {
  const nativeModule = requireNativeModule<NetworkInterfaces>('NetworkInterfaces');
  return { listAddresses: () => nativeModule.listAddresses() };
}
