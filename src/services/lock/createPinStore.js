import { compare, hash } from 'bcryptjs';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../constants/lock';
import { AppError } from '../../domain/AppError';

const PIN_KEY = 'pin';
const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);
// Cost 10 takes seconds in Hermes. The keychain and the attempt limit protect
// a PIN; no cost could, with at most a million values.
const BCRYPT_COST = 6;

/** The PIN's hash and length, in the keychain. */
export function createPinStore(secureStorage) {
  const getRecord = async () => JSON.parse(await secureStorage.get(PIN_KEY));

  return {
    /** Null when there is none, as on a phone restored from a backup. */
    getLength: async () => (await getRecord())?.length ?? null,

    async isMatch(pin) {
      const record = await getRecord();
      return record !== null && compare(pin, record.hash);
    },

    async save(pin) {
      if (!PIN_PATTERN.test(pin)) {
        throw new AppError('invalidPin', `pin must match ${PIN_PATTERN}`);
      }
      const record = { hash: await hash(pin, BCRYPT_COST), length: pin.length };
      await secureStorage.set(PIN_KEY, JSON.stringify(record));
    },

    remove: () => secureStorage.remove(PIN_KEY),
  };
}
