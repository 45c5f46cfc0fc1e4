// Checks what a device build would contain, without the iOS or Android SDK.
import { checkBundles } from './nativeBuild/bundles.ts';
import { checkAutolinking, checkNativeConfig } from './nativeBuild/nativeConfig.ts';

checkNativeConfig();
checkAutolinking();
console.log('The permissions, share targets and native modules are as expected.');
checkBundles();
