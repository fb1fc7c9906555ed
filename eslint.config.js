import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEV_IMPORTS = {
  regex: '^@swardline/dev|^(\\.\\./)+(dev|test|bench)/',
  message: 'Shipped code must not import from dev/, test/ or bench/.',
};
const WORKSPACE_IMPORTS = {
  regex: '^@swardline/(mobile|web|server)|^(\\.\\./)+(core|mobile|web|server)/',
  message: 'The only workspace that shipped code may import is @swardline/core.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?native(/|$)',
  message: 'Only mobile/index.ts may import device/native/. Use a port.',
};
const NATIVE_MODULE_IMPORTS = {
  regex:
    '^(expo-(?!font|linear-gradient|status-bar)|react-native-maps|@react-native-(async-storage|community)/)',
  message: 'Native modules are imported only in device/native/. Use a port.',
};
const PLATFORM_IMPORTS = {
  regex: '^(node:|react|expo)',
  message: 'core/ must not depend on React, Node or Expo.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'mobile/{android,ios}/']),
  expoConfig,
  {
    rules: {
      // The compiler and the bundlers already report these.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['{core,server,web,mobile,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: tseslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
    },
  },
  restrictImports(['core/**'], [DEV_IMPORTS, WORKSPACE_IMPORTS, PLATFORM_IMPORTS]),
  restrictImports(
    ['mobile/**'],
    [DEV_IMPORTS, WORKSPACE_IMPORTS, NATIVE_ADAPTER_IMPORTS, NATIVE_MODULE_IMPORTS],
  ),
  restrictImports(
    ['server/**', 'web/**', 'mobile/index.ts', 'mobile/src/device/native/**'],
    [DEV_IMPORTS, WORKSPACE_IMPORTS],
  ),
  {
    files: ['{core,mobile}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Use [...array].sort().' },
        {
          object: 'crypto',
          property: 'randomUUID',
          message: 'Hermes lacks crypto. Use the ids port.',
        },
      ],
    },
  },
  {
    files: ['{core,mobile,web}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'core/src/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in core/src/theme.ts.',
        },
      ],
    },
  },
);
