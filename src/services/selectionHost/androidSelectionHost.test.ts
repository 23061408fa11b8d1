import { createAndroidSelectionHost } from './androidSelectionHost';

const EDITABLE_SELECTION = {
  action: 'android.intent.action.PROCESS_TEXT',
  text: 'hola',
  isReadOnly: false,
  expectsResult: true,
};

function getSelection(nativeSelection) {
  return createAndroidSelectionHost({ getSelection: () => nativeSelection }).getSelection();
}

test('reports a selection from an editable field as editable', () => {
  expect(getSelection(EDITABLE_SELECTION)).toEqual({ text: 'hola', isEditable: true });
});

test.each([
  { isReadOnly: true },
  { expectsResult: false },
  { action: 'android.intent.action.SEND' },
])('reports a selection with %j as not editable', (overrides) => {
  expect(getSelection({ ...EDITABLE_SELECTION, ...overrides }).isEditable).toBe(false);
});

test('reports a share without text as an empty string', () => {
  expect(getSelection({ ...EDITABLE_SELECTION, text: null }).text).toBe('');
});

test('reports no text after the sheet has closed', () => {
  expect(getSelection(null)).toEqual({ text: '', isEditable: false });
});
