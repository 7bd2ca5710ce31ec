const NAMES_BELOW_TWENTY = `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_NAMES = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const appendRemainder = (name, remainder) => {
  if (remainder === 0) return name;
  return `${name}${remainder < 100 ? ' and' : ''} ${spellNumber(remainder)}`;
};

const spellNumber = (value) => {
  if (value < 20) return NAMES_BELOW_TWENTY[value];
  if (value < 100) {
    const tensName = TENS_NAMES[Math.floor(value / 10) - 2];
    return value % 10 === 0 ? tensName : `${tensName}-${NAMES_BELOW_TWENTY[value % 10]}`;
  }
  const [unit, unitName] = value < 1000 ? [100, 'hundred'] : [1000, 'thousand'];
  return appendRemainder(`${spellNumber(Math.floor(value / unit))} ${unitName}`, value % unit);
};

/** Writes each whole number below 100,000 in words. */
export const spellNumbers = (text) =>
  text.replace(/\b\d{1,2},\d{3}\b|\b\d{1,5}\b/g, (digits) =>
    spellNumber(Number(digits.replace(',', ''))),
  );
