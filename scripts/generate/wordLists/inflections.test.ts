import { createInflections } from './inflections';

function listInflections(baseForm, correctWords) {
  const words = new Map([[baseForm, 1e-4]]);
  return [...createInflections('es', words, (word) => correctWords.includes(word))];
}

test('adds only the forms that the dictionary accepts', () => {
  expect(listInflections('mesa', ['mesas']).map(([word]) => word)).toEqual(['mesas']);
});

test('ranks an added form below its base form', () => {
  const [[, frequency]] = listInflections('mesa', ['mesas']);

  expect(frequency).toBeLessThan(1e-4);
});

test('adds no form of an offensive word', () => {
  expect(listInflections('mierda', ['mierdas'])).toEqual([]);
});
