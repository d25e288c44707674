export function createFakeDateTimePicker() {
  let pending = null;
  return {
    pickValue: request =>
      new Promise(resolve => {
        pending = { request, resolve };
      }),

    /** Closes the open picker with `value`; null cancels it. */
    resolveRequest(value) {
      if (pending === null) {
        throw new Error(`Cannot pick ${value}: no picker is open.`);
      }
      pending.resolve(value);
      pending = null;
    },
  };
}
