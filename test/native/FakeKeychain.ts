import * as enums from '../../node_modules/react-native-keychain/src/enums';

/** react-native-keychain, with the stricter habit of the two phones wherever they differ. */
export class FakeKeychain {
  readonly ACCESS_CONTROL = enums.ACCESS_CONTROL;
  readonly ACCESSIBLE = enums.ACCESSIBLE;
  readonly ERROR_CODE = enums.ERROR_CODE;
  readonly STORAGE_TYPE = enums.STORAGE_TYPE;

  readonly items = new Map();
  hasPasscode = true;
  /** The error code with which every prompt ends, if any. */
  promptFailure: string | undefined = undefined;

  async isPasscodeAuthAvailable() {
    return this.hasPasscode;
  }

  async setGenericPassword(username, password, options) {
    if (!username || !password) throw keychainError(enums.ERROR_CODE.INVALID_PARAMETERS);
    if (options.accessControl) this.prompt();
    this.items.set(options.service, { ...options, password });
  }

  async getGenericPassword({ service }) {
    const item = this.items.get(service);
    if (item?.accessControl) this.prompt();
    return item ?? false;
  }

  async hasGenericPassword({ service }) {
    return this.items.has(service);
  }

  async resetGenericPassword({ service }) {
    this.items.delete(service);
  }

  async getAllGenericPasswordServices({ skipUIAuth }) {
    const listed = [...this.items.values()].filter(item => !(skipUIAuth && item.accessControl));
    if (listed.some(item => item.accessControl)) this.prompt();
    return listed.map(item => item.service);
  }

  private prompt() {
    if (!this.hasPasscode) throw keychainError(enums.ERROR_CODE.INTERNAL_ERROR);
    if (this.promptFailure) throw keychainError(this.promptFailure);
  }
}

function keychainError(code) {
  return Object.assign(new Error(`The keychain says ${code}.`), { code });
}
