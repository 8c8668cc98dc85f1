import { windoorConfig } from '@windoor/presets/eslint';

export default windoorConfig(import.meta.dirname);
