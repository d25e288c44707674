function cloneJson(value) {
  return JSON.parse(JSON.stringify(value));
}

/** An in-memory `Repository`. `initialData` is a partial `AppData`. */
export function createFakeRepository(initialData = {}) {
  let storedData = cloneJson(initialData);
  let storedRecoveredValues = {};
  let unreadableEntities = [];
  let isWriteFailing = false;

  function checkWritable() {
    if (isWriteFailing) {
      throw new Error('Simulated write failure');
    }
  }

  return {
    async load() {
      const data = cloneJson({ shiftsByMonth: {}, ...storedData });
      unreadableEntities.forEach(name => delete data[name]);
      return { status: 'loaded', data, corruptEntities: [], unreadableEntities };
    },
    async save(changes) {
      checkWritable();
      const { shiftsByMonth, ...otherEntities } = cloneJson(changes);
      storedData = {
        ...storedData,
        ...otherEntities,
        shiftsByMonth: { ...storedData.shiftsByMonth, ...shiftsByMonth },
      };
    },
    async replaceAll(data, recoveredValues) {
      checkWritable();
      storedData = cloneJson(data);
      storedRecoveredValues = { ...storedRecoveredValues, ...recoveredValues };
    },
    readRecoveredValues: async () => ({ ...storedRecoveredValues }),
    // Objects in memory cannot be corrupt.
    async acknowledgeCorruption() {},
    async eraseAll() {
      checkWritable();
      storedData = {};
      storedRecoveredValues = {};
    },

    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },
    setUnreadableEntities(entityNames) {
      unreadableEntities = entityNames;
    },
    getStoredData: () => cloneJson(storedData),
  };
}
