const LETTER_EXPANSIONS = {ß: 'ss', æ: 'ae', œ: 'oe'};

/** Returns the lowercase ASCII words of `text`: "Terre d’Hermès" gives terre, d, hermes. */
export function tokenizeText(text) {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[ßæœ]/g, letter => LETTER_EXPANSIONS[letter])
      .match(/[a-z0-9]+/g) ?? []
  );
}
