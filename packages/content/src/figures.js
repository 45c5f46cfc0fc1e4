// JavaScript with a declaration file, so that type checking does not need the build's output.
import figurePaths from '../dist/figures.json' with { type: 'json' };

export default figurePaths;
