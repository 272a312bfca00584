export type WholeNumberError = 'empty' | 'negative' | 'fraction' | 'notNumeric' | 'tooLarge';

export type WholeNumberResult =
  { value: number; error?: undefined } | { value?: undefined; error: WholeNumberError };

/** Plain digits, or groups of three digits joined by one kind of separator. */
const WHOLE_NUMBER_PATTERN = /^(?:\d+|[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*)$/;
const NEGATIVE_PATTERN = /^[-−–]\s*[.,]?\d/;
const FRACTION_PATTERN = /^[\d.,'’\s]*[.,]\d+$/;

/** Parses typed `text` such as `12,400`, `12.400`, `12 400` or `１２４００` as an integer up to `maxValue`. */
export function parseWholeNumber(text: string, maxValue: number): WholeNumberResult {
  const normalizedText = text.normalize('NFKC').trim().replace(/\s+/g, ' ');
  if (normalizedText === '') return { error: 'empty' };
  if (WHOLE_NUMBER_PATTERN.test(normalizedText)) {
    const value = Number(normalizedText.replace(/\D/g, ''));
    return value > maxValue ? { error: 'tooLarge' } : { value };
  }
  if (NEGATIVE_PATTERN.test(normalizedText)) return { error: 'negative' };
  return { error: FRACTION_PATTERN.test(normalizedText) ? 'fraction' : 'notNumeric' };
}
