const total = (numbers: number[]) => numbers.reduce((sum, next) => sum + next, 0);

function isCompanyId(digits: number[]): boolean {
  const scores = digits.map((digit, index) => {
    const weight = 9 - index;
    const shifted = (digit + weight) % 10;
    return shifted === 9 ? 9 : (shifted * 2 ** weight) % 9;
  });
  return total(scores) % 10 === 0;
}

function isCitizenId(digits: number[]): boolean {
  // Adding nine times a digit is subtracting it, modulo 10.
  const tenth = total(digits.slice(0, 9).map((digit, index) => digit * (index % 2 === 0 ? 7 : 9))) % 10;
  return digits[0] !== 0 && digits[9] === tenth && digits[10] === total(digits.slice(0, 10)) % 10;
}

/** Checks a company's 10-digit VKN or a sole trader's 11-digit TCKN. */
export function isValidTaxId(id: string): boolean {
  if (!/^\d{10,11}$/.test(id)) return false;
  const digits = Array.from(id, Number);
  return digits.length === 10 ? isCompanyId(digits) : isCitizenId(digits);
}
