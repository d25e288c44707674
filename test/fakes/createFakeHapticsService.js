export function createFakeHapticsService() {
  const triggered = [];
  return {
    trigger(feedback) {
      triggered.push(feedback);
    },

    getTriggered: () => triggered,
  };
}
