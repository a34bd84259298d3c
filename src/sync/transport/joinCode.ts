/** Crockford's base32 alphabet, which omits I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SYMBOL_SHIFTS = [20, 15, 10, 5, 0];
/** x⁵ + x² + 1 */
const CHECK_POLYNOMIAL = 0b100101;

export const JOIN_CODE_LENGTH = 6;

interface JoinCodeFields {
  /** The last two octets of the host's IPv4 address. */
  hostOctets: [number, number];
  /** 0 to 3. */
  portIndex: number;
  /** 0 to 127. */
  nonce: number;
}

export function encodeJoinCode({ hostOctets, portIndex, nonce }: JoinCodeFields): string {
  const payload = (hostOctets[0] << 17) | (hostOctets[1] << 9) | (portIndex << 7) | nonce;
  const symbols = SYMBOL_SHIFTS.map((shift) => (payload >> shift) & 0b11111);
  return [...symbols, computeCheckSymbol(symbols)].map((symbol) => ALPHABET[symbol]).join('');
}

/** Converts to upper case, removes spaces and hyphens, and reads O as 0 and I or L as 1. */
export function normalizeJoinCode(text: string): string {
  return text.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** Returns null if `text` has the wrong length, a foreign character or a wrong check symbol. */
export function decodeJoinCode(text: string): JoinCodeFields | null {
  const symbols = [...normalizeJoinCode(text)].map((character) => ALPHABET.indexOf(character));
  if (symbols.length !== JOIN_CODE_LENGTH || symbols.includes(-1)) return null;
  const checkSymbol = symbols.pop();
  if (checkSymbol !== computeCheckSymbol(symbols)) return null;

  const payload = symbols.reduce((bits, symbol) => (bits << 5) | symbol, 0);
  return {
    hostOctets: [payload >> 17, (payload >> 9) & 0xff],
    portIndex: (payload >> 7) & 0b11,
    nonce: payload & 0x7f,
  };
}

/** Evaluates a polynomial over GF(32), which detects any single substitution or transposition. */
function computeCheckSymbol(symbols: number[]): number {
  return symbols.reduce((check, symbol) => {
    const product = (check ^ symbol) << 1;
    return product & 0b100000 ? product ^ CHECK_POLYNOMIAL : product;
  }, 1);
}
