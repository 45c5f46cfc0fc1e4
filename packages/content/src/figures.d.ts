import type { FigurePaths } from '@tableside/core/art';

declare const figurePaths: FigurePaths;
export default figurePaths;
