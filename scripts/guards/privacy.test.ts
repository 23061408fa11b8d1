import { findMatches, readProjectFile } from './sourceFiles';

const APP_DIRECTORIES = ['src', 'modules', 'plugins'];

const FORBIDDEN_APIS = [
  {
    name: 'logging',
    pattern:
      /\bconsole\s*[.[]|android\.util\.Log\b|\b(F?Log|Timber)\.\w+\(|\bprint(ln)?\(|printStackTrace|System\.(out|err)\b/,
    violations: ['console.warn(text)', 'Log.d(TAG, text)', 'println(text)', 'e.printStackTrace()'],
  },
  {
    name: 'clipboard listener',
    pattern: /PrimaryClipChangedListener|addClipboardListener|\bClipboardManager\b/,
    violations: ['manager.addPrimaryClipChangedListener(listener)', 'addClipboardListener(read)'],
  },
  {
    name: 'read of the host field',
    pattern:
      /get(Initial)?(Text(Before|After)Cursor|SelectedText|SurroundingText)|[eE]xtractedText|takeSnapshot|requestCursorUpdates/,
    violations: [
      'connection.getTextBeforeCursor(9, 0)',
      'connection.getExtractedText(request, 0)',
      'connection.getSelectedText(0)',
      'info.getInitialSurroundingText(9, 9, 0)',
    ],
  },
  {
    name: 'accessibility service',
    pattern: /accessibility_?service/i,
    violations: ['class Reader : AccessibilityService()', 'BIND_ACCESSIBILITY_SERVICE'],
  },
];

describe.each(FORBIDDEN_APIS)('$name', ({ pattern, violations }) => {
  test('is absent from the source', () => {
    expect(findMatches(APP_DIRECTORIES, pattern)).toEqual([]);
  });

  test.each(violations)('is detected in %s', (line) => {
    expect(line).toMatch(pattern);
  });
});

describe('expo-clipboard', () => {
  test('has no listener after patching', () => {
    const directories = ['node_modules/expo-clipboard/android/src/main'];

    expect(findMatches(directories, /PrimaryClipChangedListener/)).toEqual([]);
  });

  test('is built from the patched source, not from the prebuilt archive', () => {
    const { expo } = JSON.parse(readProjectFile('package.json'));

    expect(expo.autolinking.android.buildFromSource).toContain('expo-clipboard');
  });
});
