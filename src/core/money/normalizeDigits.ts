/** The code point of each script's zero. Its digits 1 to 9 follow it. */
const ZERO_CODE_POINTS = Object.values({
  arabicIndic: 0x0660,
  persian: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  sinhala: 0x0de6,
  thai: 0x0e50,
  lao: 0x0ed0,
  tibetan: 0x0f20,
  myanmar: 0x1040,
  khmer: 0x17e0,
  fullWidth: 0xff10,
});

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => zero <= codePoint && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Replaces the decimal digits of other scripts with ASCII digits and keeps all other characters. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, convertDigit);
}
