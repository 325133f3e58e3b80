import { getFirestore } from 'firebase-admin/firestore';

/** Records each push in the emulator's `testPushes` collection. */
export const fakePushSender = {
  async sendPush({ devices, ...push }) {
    await getFirestore()
      .collection('testPushes')
      .add({ ...push, tokens: devices.map(({ token }) => token) });
    return true;
  },
};
