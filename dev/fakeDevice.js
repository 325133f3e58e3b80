/** Stand-ins for the services that only hand something to the phone. Each call is passed to `onAction`. */
export function createFakeDevice(onAction) {
  const createRecorder = (type) => async (value) => {
    onAction({ type, value });
  };

  return {
    contacts: { presentNewContact: createRecorder('presentNewContact') },
    haptics: {
      playTap: createRecorder('playTap'),
      playSuccess: createRecorder('playSuccess'),
      playError: createRecorder('playError'),
    },
    linking: { callPhone: createRecorder('callPhone') },
  };
}
