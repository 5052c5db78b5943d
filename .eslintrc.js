// Each layer may import only from those after it.
const LAYERS = ['screens', 'components', 'hooks', 'context', 'services'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(above => `./src/${above}`),
}));

const HEAVY_IMPORTS = [
  { name: 'zod', message: 'Import zod/v3, which is a sixth of the size.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import each icon alone: the root adds 1.9 MB.',
  },
];

const SERVICE_PACKAGES = {
  group: ['firebase/*', '@react-native-async-storage/*'],
  message: 'Only src/services talks to Firebase and AsyncStorage.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { paths: HEAVY_IMPORTS, patterns },
  ],
});

const TESTS = ['**/__tests__/**', 'e2e/**', 'bench/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', 'i18next'],
  ignorePatterns: ['functions/lib', 'test-results', 'vendor'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-duplicates': 'error',
  },
  overrides: [
    {
      // Nothing type-checks the tests, so this is what finds a missing import.
      files: TESTS,
      env: { node: true, browser: true, jest: true, es2021: true },
      rules: { 'no-undef': 'error' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: [
        './index.js',
        'App.tsx',
        'src/**',
        'domain/**',
        'functions/src/**',
      ],
      excludedFiles: TESTS,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: '.', from: './dev' },
              { target: './domain', from: ['./src', './functions'] },
              { target: './functions', from: './src' },
              { target: './src', from: './functions' },
              ...layerZones,
            ],
          },
        ],
      },
    },
    {
      files: ['domain/**/*.ts'],
      rules: restrictImports({
        group: ['react*', 'firebase*'],
        message: 'The domain is pure TypeScript.',
      }),
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: [...TESTS, 'src/services/**', 'src/types/**'],
      rules: restrictImports(SERVICE_PACKAGES),
    },
    {
      files: ['src/**/*.tsx'],
      excludedFiles: TESTS,
      rules: {
        'react/jsx-no-leaked-render': [
          'error',
          { validStrategies: ['ternary'] },
        ],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            // One lower-case word is a name in the code, not something to read.
            words: { exclude: ['[^A-Za-z\\u0600-\\u06FF]+', '[a-z][\\w.-]*'] },
            callees: { exclude: ['t', 'go.*', 'opening'] },
            'jsx-attributes': {
              include: [
                'title',
                'body',
                'label',
                'hint',
                'placeholder',
                'aria-label',
              ],
            },
          },
        ],
      },
    },
  ],
};
