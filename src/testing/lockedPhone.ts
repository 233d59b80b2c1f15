import { FakeFiles } from '../services/files/fake';
import { createFakeSecureLock } from '../services/secureLock/fake';
import { FakeSpareNote } from '../services/spareNote/fake';
import { LockStore } from '../state/lock/lockStore';
import { RecordFiles } from '../state/lock/recordFiles';

export const PIN = '2580';
export const PROMPT = { title: 'Unlock', cancel: 'Use PIN' };

/** A phone with its files, keystore and two clocks, on which the app can be started again. */
export class Phone {
  readonly files = new FakeFiles();
  readonly note = new FakeSpareNote();
  readonly device = createFakeSecureLock();
  wall = Date.parse('2027-01-06T12:00:00Z');
  lock = this.newLock();
  recoveryCode = '';

  static async withPin() {
    const phone = new Phone();
    await phone.restart();
    phone.recoveryCode = await phone.lock.setPin(PIN);
    await phone.restart();
    return phone;
  }

  get status() {
    return this.lock.getState().status;
  }

  get wait() {
    return this.lock.secondsToWait('pin');
  }

  async restart() {
    // Lets the writes that leaving and returning start come to an end.
    await new Promise(resolve => setImmediate(resolve));
    Object.assign(this.device.script, { steadyTime: 0, covered: false });
    this.lock = this.newLock();
    await this.lock.load();
  }

  pass(seconds: number) {
    this.wall += seconds * 1000;
    this.device.script.steadyTime += seconds * 1000;
  }

  async enterWrongPins(count: number) {
    for (let made = 0; made < count; made++) {
      this.pass(this.wait);
      await this.lock.enterPin('0000');
    }
  }

  private newLock() {
    return new LockStore(
      new RecordFiles(this.files, this.note),
      this.device,
      () => this.wall,
    );
  }
}
