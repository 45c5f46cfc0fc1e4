import type { DisplayAssets } from '@tableside/core/sessionHost';

declare const displayAssets: DisplayAssets;
export default displayAssets;
