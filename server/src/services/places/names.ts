/** Letters that Unicode does not split into a plain letter and an accent. */
const LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f\u064b-\u065f]|['`‘’ʻʼʿ]/g;
const LONG_FORMS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['ste', 'sainte'],
  ['sta', 'santa'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['pt', 'port'],
]);

/** A name's words, without the case, accents and punctuation that people leave out. */
export function nameWords(name: string): string[] {
  const plain = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[^ -~]/g, (letter) => LETTERS[letter] ?? letter)
    .replaceAll('&', ' and ');
  return plain.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** What a name is looked up by. The last word is left alone, since "st" there may be the start of a longer one. */
export function nameKey(words: string[]): string {
  return words.map((word, index) => (index < words.length - 1 && LONG_FORMS.get(word)) || word).join('');
}
