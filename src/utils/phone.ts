/** Converts full-width digits and removes everything that is not a digit. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Formats a complete or partly typed Korean mobile number, also with +82, as 010-1234-5678. */
export function formatPhone(text: string): string {
  const digits = extractDigits(text).replace(/^820?(?=1)/, '0');
  if (!digits.startsWith('01')) return text.trim();
  const groups = [digits.slice(0, 3), digits.slice(3, 7), digits.slice(7)];
  return groups.filter(Boolean).join('-');
}

/** Hides the middle digits: 010-••••-5678. */
export function maskPhone(phone: string): string {
  return `${formatPhone(phone).slice(0, 3)}-••••-${phone.slice(-4)}`;
}
