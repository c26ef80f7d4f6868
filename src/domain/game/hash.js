import {sha256} from 'js-sha256';

// 13 hex digits are 52 bits, which a Number holds exactly.
const HEX_DIGIT_COUNT = 13;

export function hashToInteger(text) {
  return parseInt(sha256(text).slice(0, HEX_DIGIT_COUNT), 16);
}
