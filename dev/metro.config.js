import path from 'node:path';
import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);
// Metro would otherwise not see src/ and node_modules/, which are outside this project.
config.watchFolders = [path.join(import.meta.dirname, '..')];

export default config;
