export function createFakeSplashService() {
  let isVisible = true;
  return {
    async hide() {
      isVisible = false;
    },

    isVisible: () => isVisible,
  };
}
